import { searchIndexJob } from '../../database/search/searchIndexJob';
import type { ServerModule } from '../serverModule';
import { organizationHandlers } from './organization.handlers';
import { getSetupChecklist } from './organization.service';

export const organizationModule: ServerModule<'organization'> = {
  key: 'organization',
  handlers: organizationHandlers,
  recurringJobs: [searchIndexJob],
  getHomeSummary: getSetupChecklist,
};
