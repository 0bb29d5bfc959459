import type { MemberContext } from '../../context';
import { ApiError, requireFound } from '../../http/ApiError';
import type { SosAlertRow, StoredSosAlert } from './sos.tables';
import { findReadableAlert, lockAlert } from './sosAlerts.repository';

export function requireCurrentSession({ isSessionExpired }: MemberContext): void {
  if (isSessionExpired)
    throw new ApiError('session_expired', 'An expired session can act only as an SOS sender');
}

export async function getReadableAlert(
  context: MemberContext,
  triggerId: string,
): Promise<StoredSosAlert> {
  const alert = await findReadableAlert(context, triggerId);
  if (alert?.memberId !== context.member.id) requireCurrentSession(context);
  return requireFound(alert, 'SOS alert');
}

export async function lockReadableAlert(
  context: MemberContext,
  triggerId: string,
): Promise<SosAlertRow> {
  const { id } = await getReadableAlert(context, triggerId);
  return requireFound(await lockAlert(context, id), 'SOS alert');
}

export async function lockOwnAlert(
  context: MemberContext,
  triggerId: string,
): Promise<SosAlertRow> {
  const alert = await lockReadableAlert(context, triggerId);
  if (alert.memberId !== context.member.id)
    throw new ApiError('permission_denied', `The caller is not the sender of alert ${alert.id}`);
  return alert;
}
