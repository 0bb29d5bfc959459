import { evaluatePassValidity } from '@gatefold/contract';
import type { MemberContext, OrganizationContext } from '../../context';
import { isDuplicateKeyError } from '../../database/errors';
import { createId } from '../../utils/ids';
import { notifyRecipients } from '../notifications/notifications.service';
import type { RequestBody, ResponseBody } from '../serverModule';
import { publishPassChange } from '../visitors/visitors.service';
import { updateAccessEvents } from './accessEvents.repository';
import {
  decideAttempt,
  storeAccessEvent,
  type AccessAttempt,
  type DecidedEvent,
} from './accessEvents.service';
import { findPassByCode, updateLockedPass, type PresentedPass } from './gatePasses.repository';

function attachPass(attempt: AccessAttempt, pass: PresentedPass | undefined): AccessAttempt {
  if (!pass) return attempt;
  const { id: passId, hostMemberId: memberId, plate, unitId } = pass;
  // An offline gate that could not verify the code recorded whom it admitted.
  const visitorName = (attempt.uploaderMemberId && attempt.visitorName) ?? pass.visitorName;
  return Object.assign({}, attempt, { passId, memberId, visitorName, plate, unitId });
}

/** Applies an allowed entry or exit to its pass, and resolves to whether it leaves the visitor on site. */
async function applyEventToPass(
  context: OrganizationContext,
  pass: PresentedPass,
  { at, direction }: DecidedEvent,
): Promise<boolean> {
  const { id, hostMemberId, lastEntryAt, lastExitAt } = pass;
  const isEntry = direction === 'in';
  const isAfter = (instant: Date | null): boolean => instant === null || at >= instant;
  // An offline event can arrive after later ones, and must not undo them.
  const isLatest = isAfter(lastEntryAt) && isAfter(lastExitAt);

  await updateLockedPass(context, id, {
    ...(isEntry && !pass.multiUse && pass.status !== 'revoked' && { status: 'used' }),
    ...(isEntry
      ? isAfter(lastEntryAt) && { lastEntryAt: at }
      : isAfter(lastExitAt) && { lastExitAt: at }),
    ...(isLatest && { isOnSite: isEntry }),
  });
  if (isLatest && pass.isOnSite)
    await updateAccessEvents(context, { passId: id, isOnSite: true }, { isOnSite: false });
  if (isEntry && pass.hostUserId) {
    await notifyRecipients(
      context,
      [{ userId: pass.hostUserId, mutedModule: pass.hostMutedModule ?? null }],
      {
        type: 'visitors.arrived',
        recordId: id,
        params: { name: pass.visitorName, enteredAt: at.toISOString() },
      },
    );
  }
  publishPassChange(context, hostMemberId);
  return isEntry && isLatest;
}

/** Call it in a transaction. The lock on the pass row serializes concurrent entries. */
export async function recordPassAttempt(
  context: OrganizationContext & { timeZone: string },
  attempt: AccessAttempt & { code: string },
): Promise<{ event: DecidedEvent; pass: PresentedPass | undefined }> {
  const { code, at, direction, note } = attempt;
  const pass = await findPassByCode(context, code, { at, isLocking: true });
  const denylistNote = note ? null : (pass?.denylistNote ?? null);
  const { reason } = evaluatePassValidity(pass, { direction, denylistNote, timeMs: at.getTime() });
  const event = decideAttempt(attachPass(attempt, pass), reason);
  if (event.result === 'allowed')
    event.isOnSite = pass ? await applyEventToPass(context, pass, event) : direction === 'in';
  await storeAccessEvent(context, event);
  return { event, pass };
}

export async function validatePass(
  context: MemberContext,
  { id = createId(), code, direction }: RequestBody<'validatePass'>,
): Promise<ResponseBody<'validatePass'>> {
  const at = context.clock.now();
  const pass = await findPassByCode(context, code, { at, isLocking: false });
  const verdict = evaluatePassValidity(pass, {
    direction,
    denylistNote: pass?.denylistNote ?? null,
    timeMs: at.getTime(),
  });

  if (!verdict.valid && direction === 'in') {
    const attempt = attachPass(
      { id, kind: 'pass', code, direction, at, decision: 'deny', guardMemberId: context.member.id },
      pass,
    );
    try {
      await storeAccessEvent(context, decideAttempt(attempt, verdict.reason));
    } catch (error) {
      // A repeat with the same id has already logged the denial.
      if (!isDuplicateKeyError(error, 'PRIMARY')) throw error;
    }
  }
  return { ...verdict, pass: pass ?? null };
}
