import { hasPermission, isActiveSosStatus } from '@gatefold/contract';
import type { MemberContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { ApiError } from '../../http/ApiError';
import { recordAuditEvent } from '../audit/audit.service';
import { listRecipients, type Audience } from '../notifications/recipients.repository';
import type { SosAlertRow, StoredSosAlert } from './sos.tables';
import { getReadableAlert, lockReadableAlert, requireCurrentSession } from './sosAccess';
import { applyAlertChanges, getAlert } from './sosChanges';
import { notifyAboutAlert } from './sosMessages';

export function requireActiveAlert({ id, status }: SosAlertRow): void {
  if (!isActiveSosStatus(status))
    throw new ApiError('sos_closed', `SOS alert ${id} has the final status ${status}`);
}

/** Any first response also acknowledges the alert. */
function buildResponseChanges(
  alert: SosAlertRow,
  responderId: string,
  now: Date,
): Partial<SosAlertRow> {
  return {
    responderId,
    acknowledgedAt: alert.acknowledgedAt ?? now,
    responseTimeMs: alert.responseTimeMs ?? now.getTime() - alert.createdAt.getTime(),
  };
}

/** The first responder takes the alert. Any responder can resolve it. */
export function respondToAlert(
  context: MemberContext,
  triggerId: string,
  status: 'acknowledged' | 'en_route' | 'resolved',
  resolvedNote: string | null = null,
): Promise<StoredSosAlert> {
  requireCurrentSession(context);
  return runInTransaction(context, async context => {
    const { member, clock } = context;
    const { id } = await lockReadableAlert(context, triggerId);
    if (!hasPermission(member, 'sos:write'))
      throw new ApiError('permission_denied', `status (${status}) requires sos:write`);

    const alert = await getAlert(context, id);
    const now = clock.now();
    const responderId = alert.responderId ?? member.id;
    const changes = { ...buildResponseChanges(alert, responderId, now), status };
    const isRepeatedResolution =
      status === 'resolved' && alert.status === status && alert.resolvedNote === resolvedNote;
    if (isRepeatedResolution) return alert;
    requireActiveAlert(alert);
    if (status === 'resolved') {
      const closure = { resolvedNote, closedAt: now, isOnConsole: false };
      return applyAlertChanges(context, id, { ...changes, ...closure });
    }

    if (responderId !== member.id) {
      const name = alert.responderName ?? '';
      throw new ApiError(
        'sos_already_acknowledged',
        `SOS alert is assigned to responder ${name} (${responderId})`,
        { params: { name, responderId } },
      );
    }
    if (alert.status === status || alert.status === 'en_route') return alert;
    return applyAlertChanges(context, id, {
      ...changes,
      enRouteAt: status === 'en_route' ? now : null,
    });
  });
}

export async function dismissAlert(
  context: MemberContext,
  triggerId: string,
): Promise<StoredSosAlert> {
  // `cancelled` is final, so the check needs no lock.
  const { id, status } = await getReadableAlert(context, triggerId);
  if (status !== 'cancelled')
    throw new ApiError('state_conflict', `status (${status}) must be cancelled for a dismissal`);
  return applyAlertChanges(context, id, { isOnConsole: false });
}

export function reassignAlert(
  context: MemberContext,
  triggerId: string,
  responderId: string,
): Promise<StoredSosAlert> {
  return runInTransaction(context, async context => {
    const row = await lockReadableAlert(context, triggerId);
    requireActiveAlert(row);
    if (row.responderId === responderId) return getAlert(context, row.id);
    const audience: Audience = {
      permission: 'sos:write',
      memberIds: [responderId],
      exceptMemberId: row.memberId,
    };
    if ((await listRecipients(context, audience)).length === 0) {
      throw new ApiError(
        'sos_responder_invalid',
        `responderId (${responderId}) must be an active member with sos:write, and not the sender`,
        { path: 'responderId' },
      );
    }

    const alert = await applyAlertChanges(context, row.id, {
      ...buildResponseChanges(row, responderId, context.clock.now()),
      status: 'acknowledged',
      enRouteAt: null,
    });
    await notifyAboutAlert(context, alert, 'sos.reassigned', { audience });
    await recordAuditEvent(context, {
      action: 'sos.reassigned',
      recordId: alert.id,
      subjectMemberId: responderId,
    });
    return alert;
  });
}
