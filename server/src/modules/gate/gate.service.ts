import type { AccessEventRecord } from '@gatefold/contract';
import type { MemberContext } from '../../context';
import type { RequestBody } from '../serverModule';
import { getAccessEvent, type AccessAttempt } from './accessEvents.service';
import { recordPassAttempt } from './passAttempts.service';
import { applyAccessRequest, recordWalkIn, recordWalkInExit } from './walkIns.service';

/** The hot path builds its response from what it has already read. */
async function recordCodeEvent(
  context: MemberContext,
  attempt: AccessAttempt,
  code: string,
): Promise<AccessEventRecord> {
  const { event, pass } = await recordPassAttempt(context, { ...attempt, kind: 'pass', code });
  if (!pass || event.uploaderMemberId) return getAccessEvent(context, event.id);
  return Object.assign(event, {
    code,
    passId: pass.id,
    visitorName: pass.visitorName,
    plate: pass.plate,
    memberId: pass.hostMemberId,
    memberName: pass.hostName,
    unitId: pass.unitId,
    unitLabel: pass.unitLabel,
    guardMemberId: context.member.id,
    guardName: context.member.fullName,
    note: event.note ?? null,
    uploaderMemberId: null,
    uploaderName: null,
    accessPointName: null,
    integrationName: null,
  });
}

export function createAccessEvent(
  context: MemberContext,
  id: string,
  body: RequestBody<'createAccessEvent'>,
): Promise<AccessEventRecord> {
  const { code, entryEventId, accessRequestId, offline, ...fields } = body;
  const { member, clock } = context;

  return context.runWithGroupCommit(context, async context => {
    const now = clock.now();
    const attempt: AccessAttempt = {
      id,
      kind: 'walk_in',
      at: offline && offline.at < now ? offline.at : now,
      guardMemberId: offline?.guardMemberId ?? member.id,
      uploaderMemberId: offline && member.id,
      offlineReason: offline?.reason,
      ...fields,
    };
    if (entryEventId) {
      const entry = await getAccessEvent(context, entryEventId);
      if (entry.passId && entry.code) return recordCodeEvent(context, attempt, entry.code);
      await recordWalkInExit(context, attempt, entry);
    } else if (code) {
      return recordCodeEvent(context, attempt, code);
    } else {
      await recordWalkIn(
        context,
        accessRequestId ? await applyAccessRequest(context, attempt, accessRequestId) : attempt,
      );
    }
    return getAccessEvent(context, id);
  });
}
