import type { ServerModule } from '../serverModule';
import { deliveriesHandlers } from './deliveries.handlers';
import { deliveryReminderJob } from './deliveries.notifications';
import { findDelivery, summarizeDeliveries } from './deliveryQueries.repository';
import { eraseDeliveryNames } from './nameLinks.service';

export const deliveriesModule: ServerModule<'deliveries'> = {
  key: 'deliveries',
  handlers: deliveriesHandlers,
  jobs: [deliveryReminderJob],
  getHomeSummary: summarizeDeliveries,
  erasePersonalData: eraseDeliveryNames,
  canReadRecord: async (context, id) => Boolean(await findDelivery(context, id)),
};
