import type { ServerModule } from '../serverModule';
import { deliveriesHandlers } from './deliveries.handlers';
import { deliveryReminderJob } from './deliveries.notifications';
import { eraseDeliveryNames } from './deliveries.service';
import { findDelivery, summarizeDeliveries } from './deliveryQueries.repository';

export const deliveriesModule: ServerModule<'deliveries'> = {
  key: 'deliveries',
  handlers: deliveriesHandlers,
  jobs: [deliveryReminderJob],
  getHomeSummary: summarizeDeliveries,
  erasePersonalData: eraseDeliveryNames,
  canReadRecord: async (context, id) => Boolean(await findDelivery(context, id)),
};
