import type { NotificationType } from '@gatefold/contract';
import * as z from 'zod';
import type { OrganizationContext } from '../../context';
import { defineOrganizationJob } from '../../jobs/organizationJobs';
import { publishChange } from '../../realtime/publish';
import { notifyMembers } from '../notifications/notifications.service';
import { listRecipients, type Audience } from '../notifications/recipients.repository';
import { isModuleEnabled } from '../organization/enabledModules.repository';
import { findUnit } from '../organization/units.repository';
import { lockDeliveries, updateDeliveries, type DeliveryRow } from './deliveries.repository';

function getOccupantAudience(unitIds: readonly string[]): Audience {
  return { permission: 'deliveries:read', units: { ids: unitIds, members: 'occupants' } };
}

export async function publishDeliveryChange(
  context: OrganizationContext,
  unitIds: readonly string[],
): Promise<void> {
  const occupants = await listRecipients(context, getOccupantAudience(unitIds));
  const memberIds = occupants.map(occupant => occupant.memberId);
  publishChange(context, { memberIds, permissions: ['deliveries:write'] }, 'deliveries');
}

/** Sends one notification about all `deliveries` of the unit. */
export async function notifyOccupants(
  context: OrganizationContext,
  type: Extract<NotificationType, `deliveries.${string}`>,
  unitId: string,
  deliveries: readonly Pick<DeliveryRow, 'id' | 'carrier'>[],
): Promise<void> {
  const unit = await findUnit(context, unitId);
  await notifyMembers(context, getOccupantAudience([unitId]), {
    type,
    recordId: deliveries[0]?.id,
    params: {
      unit: unit?.label ?? '',
      carrier: [...new Set(deliveries.map(delivery => delivery.carrier))].join(', '),
      count: deliveries.length,
    },
  });
}

export const deliveryReminderJob = defineOrganizationJob({
  type: 'deliveries.send_reminder',
  payloadSchema: z.object({ organizationId: z.string(), deliveryId: z.string() }),
  async run({ deliveryId }, context) {
    const [delivery] = await lockDeliveries(context, [deliveryId]);
    if (delivery?.status !== 'waiting' || delivery.remindedAt) return;
    if (!(await isModuleEnabled(context, 'deliveries'))) return;
    await updateDeliveries(context, [deliveryId], { remindedAt: context.clock.now() });
    await notifyOccupants(context, 'deliveries.reminder', delivery.unitId, [delivery]);
  },
});
