import { createIdempotently } from '../../http/idempotency';
import type { Handlers } from '../serverModule';
import { exportDeliveries } from './deliveries.export';
import { closeDeliveries, createDelivery, deleteDelivery, getDelivery } from './deliveries.service';
import { findDelivery, listDeliveries } from './deliveryQueries.repository';

export const deliveriesHandlers: Handlers<'deliveries'> = {
  listDeliveries: ({ query }, context) => listDeliveries(context, query),

  exportDeliveries: ({ query }, context) => exportDeliveries(context, query),

  createDelivery: (request, context) =>
    createIdempotently(request, {
      create: id => createDelivery(context, id, request.body),
      findExisting: id => findDelivery(context, id, context.member.id),
    }),

  getDelivery: ({ params }, context) => getDelivery(context, params.id),

  async updateDelivery({ params, body }, context) {
    await closeDeliveries(context, [params.id], body);
    return getDelivery(context, params.id);
  },

  deleteDelivery: ({ params }, context) => deleteDelivery(context, params.id),

  handOverDeliveries: ({ body: { deliveryIds, collectedByName } }, context) =>
    closeDeliveries(context, deliveryIds, { status: 'collected', collectedByName }),
};
