import type { AccessEventRecord, DenialReason } from '@gatefold/contract';
import type { MemberContext, OrganizationContext } from '../../context';
import { indexBackdatedRecord } from '../../database/search/indexBacklog';
import { SEARCH_SOURCES } from '../../database/search/searchSources';
import { runInTransaction } from '../../database/transaction';
import { requireFound } from '../../http/ApiError';
import { publishChange } from '../../realtime/publish';
import { recordAuditEvent } from '../audit/audit.service';
import { notifyMembers } from '../notifications/notifications.service';
import {
  countOpenConflicts,
  findAccessEvent,
  insertAccessEvent,
  updateAccessEvents,
  type NewAccessEvent,
} from './accessEvents.repository';
import { clearEntryCounts } from './entryCounts.repository';

type Outcome = Pick<AccessEventRecord, 'result' | 'reason' | 'conflictReason' | 'conflictStatus'>;

/** A request to pass the gate. One with `uploaderMemberId` was already decided offline. */
export type AccessAttempt = Omit<NewAccessEvent, keyof Outcome | 'isOnSite'> & {
  decision: 'allow' | 'deny';
  offlineReason?: DenialReason | null;
};

export type DecidedEvent = NewAccessEvent & Outcome;

export function publishGateChange(context: OrganizationContext): void {
  publishChange(context, { permissions: ['gate:read'] }, 'gate');
}

/** An offline decision stands as it happened, and `denialReason` then flags an entry as a conflict. */
export function decideAttempt(
  { decision, offlineReason, ...event }: AccessAttempt,
  denialReason: DenialReason | null,
): DecidedEvent {
  const isOffline = Boolean(event.uploaderMemberId);
  if (decision === 'allow' && (isOffline || !denialReason))
    return {
      result: 'allowed',
      reason: null,
      conflictReason: denialReason,
      conflictStatus: denialReason && 'open',
      ...event,
    };
  const reason = (isOffline ? offlineReason : denialReason) ?? 'guard_denied';
  return { ...event, result: 'denied', reason, conflictReason: null, conflictStatus: null };
}

/** Supervisors are told once for a pass, until they have reviewed its flagged entries. */
async function reportConflict(context: OrganizationContext, event: DecidedEvent): Promise<void> {
  const { id, passId, conflictReason, conflictStatus } = event;
  if (!passId || (await countOpenConflicts(context, passId)) === 0) {
    await notifyMembers(
      context,
      { permission: 'gate:admin' },
      {
        type: 'gate.conflict_detected',
        recordId: id,
        params: { name: event.visitorName ?? event.code ?? '' },
      },
    );
  }
  // Any of the entries on a single-use pass can be the illegitimate one.
  if (passId && conflictReason === 'already_used')
    await updateAccessEvents(
      context,
      { passId, direction: 'in', result: 'allowed' },
      { conflictReason, conflictStatus },
    );
}

export async function storeAccessEvent(
  context: OrganizationContext,
  event: DecidedEvent,
): Promise<void> {
  if (event.conflictReason) await reportConflict(context, event);
  await insertAccessEvent(context, event);
  if (event.uploaderMemberId) {
    await indexBackdatedRecord(context, SEARCH_SOURCES.accessEvents, event.id, event.at);
    await clearEntryCounts(context, event.at);
  }
  publishGateChange(context);
}

export async function getAccessEvent(
  context: OrganizationContext,
  id: string,
): Promise<AccessEventRecord> {
  return requireFound(await findAccessEvent(context, id), 'accessEvent');
}

export function reviewAccessEvent(context: MemberContext, id: string): Promise<AccessEventRecord> {
  return runInTransaction(context, async context => {
    if (
      await updateAccessEvents(
        context,
        { id, conflictStatus: 'open' },
        { conflictStatus: 'reviewed' },
      )
    ) {
      await recordAuditEvent(context, { action: 'gate.conflict_reviewed', recordId: id });
      publishGateChange(context);
    }
    return getAccessEvent(context, id);
  });
}
