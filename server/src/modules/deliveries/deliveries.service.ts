import { addMilliseconds, DAY_MS, type DeliveryRecord } from '@gatefold/contract';
import type { MemberContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { ApiError, requireFound } from '../../http/ApiError';
import { enqueueJob } from '../../jobs/enqueueJob';
import { groupBy } from '../../utils/collections';
import { recordAuditEvent } from '../audit/audit.service';
import { deleteRecordNotifications } from '../notifications/recordNotifications.repository';
import { requireActiveUnit } from '../organization/units.service';
import { attachPhotos, deleteEntryPhotos } from '../photos/photos.service';
import type { RequestBody } from '../serverModule';
import {
  deliveryReminderJob,
  notifyOccupants,
  publishDeliveryChange,
} from './deliveries.notifications';
import {
  deleteDeliveryRow,
  insertDelivery,
  lockDeliveries,
  updateDeliveries,
  type DeliveryRow,
} from './deliveries.repository';
import { findDelivery } from './deliveryQueries.repository';
import { linkDeliveryName } from './nameLinks.service';

const REMINDER_DELAY_MS = 3 * DAY_MS;

export async function getDelivery(context: MemberContext, id: string): Promise<DeliveryRecord> {
  return requireFound(await findDelivery(context, id), 'delivery');
}

export function createDelivery(
  context: MemberContext,
  id: string,
  { photoIds, ...body }: RequestBody<'createDelivery'>,
): Promise<DeliveryRecord> {
  return runInTransaction(context, async context => {
    const { organizationId, member, clock } = context;
    const loggedAt = clock.now();
    await requireActiveUnit(context, body.unitId);
    await insertDelivery(context, {
      ...body,
      id,
      loggedAt,
      status: 'waiting',
      loggedByMemberId: member.id,
    });
    await linkDeliveryName(context, body.unitId, [{ id }], 'recipientName', body.recipientName);
    await attachPhotos(context, photoIds, { module: 'deliveries', recordId: id });
    await notifyOccupants(context, 'deliveries.logged', body.unitId, [{ ...body, id }]);
    await enqueueJob(
      context,
      deliveryReminderJob,
      { organizationId, deliveryId: id },
      { runAt: addMilliseconds(loggedAt, REMINDER_DELAY_MS) },
    );
    await publishDeliveryChange(context, [body.unitId]);
    return getDelivery(context, id);
  });
}

function requireWaitingStatus(deliveries: readonly DeliveryRow[]): void {
  const closedDelivery = deliveries.find(delivery => delivery.status !== 'waiting');
  if (closedDelivery) {
    throw new ApiError(
      'delivery_not_waiting',
      `Delivery ${closedDelivery.id} has status ${closedDelivery.status}`,
    );
  }
}

/** Closes all of `ids` or none. A repeat by the same member has no effect. */
export function closeDeliveries(
  context: MemberContext,
  ids: readonly string[],
  outcome: RequestBody<'updateDelivery'>,
): Promise<void> {
  const { status } = outcome;
  const collectedByName = outcome.status === 'collected' ? outcome.collectedByName : null;
  const closedByMemberId = context.member.id;

  return runInTransaction(context, async context => {
    const deliveries = await lockDeliveries(context, ids);
    if (deliveries.length < ids.length) throw new ApiError('not_found', 'delivery was not found');
    const isRepeat = deliveries.every(
      delivery =>
        delivery.status === status &&
        delivery.closedByMemberId === closedByMemberId &&
        delivery.collectedByName === collectedByName,
    );
    if (isRepeat) return;
    requireWaitingStatus(deliveries);

    await updateDeliveries(context, ids, {
      status,
      closedByMemberId,
      collectedByName,
      [status === 'collected' ? 'collectedAt' : 'returnedAt']: context.clock.now(),
    });
    const deliveriesByUnitId = groupBy(deliveries, delivery => delivery.unitId);
    for (const [unitId, unitDeliveries] of deliveriesByUnitId) {
      await linkDeliveryName(context, unitId, unitDeliveries, 'collectedByName', collectedByName);
      await notifyOccupants(context, `deliveries.${status}`, unitId, unitDeliveries);
    }
    await publishDeliveryChange(context, [...deliveriesByUnitId.keys()]);
  });
}

export function deleteDelivery(context: MemberContext, id: string): Promise<void> {
  return runInTransaction(context, async context => {
    requireWaitingStatus(await lockDeliveries(context, [id]));
    const { unitId, unitLabel, carrier } = await getDelivery(context, id);
    await deleteEntryPhotos(context, [id]);
    await deleteRecordNotifications(context, [id]);
    await deleteDeliveryRow(context, id);
    await recordAuditEvent(context, {
      action: 'deliveries.deleted',
      recordId: id,
      params: { carrier, unit: unitLabel },
    });
    await publishDeliveryChange(context, [unitId]);
  });
}
