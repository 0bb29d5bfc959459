import { sosAlertSchema } from '@gatefold/contract';
import type { OrganizationContext, OrganizationScope } from '../../context';
import { requireFound } from '../../http/ApiError';
import { publishEvent } from '../../realtime/publish';
import type { SosAlertRow, StoredSosAlert } from './sos.tables';
import { findAlert, updateAlerts } from './sosAlerts.repository';

export async function getAlert(scope: OrganizationScope, id: string): Promise<StoredSosAlert> {
  return requireFound(await findAlert(scope, id), 'SOS alert');
}

/** Stores `changes` and emits the result to the sender and the consoles. */
export async function applyAlertChanges(
  context: OrganizationContext,
  id: string,
  changes: Partial<SosAlertRow>,
): Promise<StoredSosAlert> {
  await updateAlerts(context, { id }, changes);
  const alert = await getAlert(context, id);
  publishEvent(
    context,
    { memberIds: [alert.memberId], permissions: ['sos:read'] },
    'sos.updated',
    sosAlertSchema.encode(alert),
  );
  return alert;
}

/** Closes an alert that no responder needs to dismiss. */
export async function discardAlert(context: OrganizationContext, id: string): Promise<void> {
  await applyAlertChanges(context, id, {
    status: 'cancelled',
    closedAt: context.clock.now(),
    isOnConsole: false,
  });
}
