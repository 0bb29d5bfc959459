import type { ServerModule } from '../serverModule';
import { accountingHandlers } from './accounting.handlers';
import { batchNotificationJob } from './chargeBatches.service';
import { getHomeSummary } from './overview.service';
import { findReport } from './paymentReports.repository';
import { eraseReports } from './paymentReports.service';
import { recurringChargesJob } from './recurringCharges.job';

export const accountingModule: ServerModule<'accounting'> = {
  key: 'accounting',
  handlers: accountingHandlers,
  jobs: [batchNotificationJob],
  recurringJobs: [recurringChargesJob],
  getHomeSummary,
  erasePersonalData: eraseReports,
  canReadRecord: async (context, id) => (await findReport(context, id)) !== undefined,
};
