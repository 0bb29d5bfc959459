import type { AccessEventRecord } from '@gatefold/contract';
import type { MemberContext } from '../../context';
import { ApiError } from '../../http/ApiError';
import { notifyMembers } from '../notifications/notifications.service';
import { closeAccessRequest, getHostAudience } from '../visitors/accessRequests.service';
import { updateAccessEvents } from './accessEvents.repository';
import { decideAttempt, storeAccessEvent, type AccessAttempt } from './accessEvents.service';
import { isDenylisted } from './denylist.repository';

/** Closes the request, and resolves to `attempt` for the visitor whom the hosts were asked about. */
export async function applyAccessRequest(
  context: MemberContext,
  attempt: AccessAttempt,
  requestId: string,
): Promise<AccessAttempt> {
  const { status, wasOpen, visitorName, unitId, plate } = await closeAccessRequest(
    context,
    requestId,
  );
  const isOnline = !attempt.uploaderMemberId;
  if (isOnline && !wasOpen)
    throw new ApiError('access_request_closed', 'Another decision closed the request');
  if (isOnline && attempt.decision === 'allow') {
    if (status === 'pending' || status === 'declined')
      throw new ApiError(
        `access_request_${status}`,
        `A request with status ${status} allows no entry`,
      );
    if (status === 'unanswered' && !attempt.note)
      throw new ApiError(
        'required',
        'note is required to admit a visitor whose hosts did not answer',
        { path: 'note' },
      );
  }
  return { ...attempt, visitorName, unitId, plate };
}

export async function recordWalkIn(context: MemberContext, attempt: AccessAttempt): Promise<void> {
  const { id, at, visitorName, plate, unitId, note } = attempt;
  const isEntry = attempt.direction === 'in' && attempt.decision === 'allow';
  const isDeniedByDenylist =
    attempt.direction === 'in' &&
    !(isEntry && note) &&
    ((await isDenylisted(context, 'name', visitorName)) ||
      (await isDenylisted(context, 'plate', plate)));
  if (isDeniedByDenylist && isEntry && !attempt.uploaderMemberId)
    throw new ApiError(
      'denylist_note_required',
      'note is required to admit a visitor on the denylist',
      { path: 'note' },
    );

  await storeAccessEvent(context, {
    ...decideAttempt(attempt, isDeniedByDenylist ? 'denylisted' : null),
    isOnSite: isEntry,
  });
  if (isEntry && unitId) {
    await notifyMembers(context, getHostAudience(unitId), {
      type: 'visitors.walk_in_arrived',
      recordId: id,
      params: { name: visitorName ?? '', enteredAt: at.toISOString() },
    });
  }
}

/** Ends an entry that has no pass. */
export async function recordWalkInExit(
  context: MemberContext,
  attempt: AccessAttempt,
  entry: AccessEventRecord,
): Promise<void> {
  const { id, kind, code, visitorName, plate, unitId } = entry;
  if (attempt.decision === 'allow') {
    const wasOnSite = await updateAccessEvents(
      context,
      { id, isOnSite: true },
      { isOnSite: false },
    );
    if (!wasOnSite && !attempt.uploaderMemberId)
      throw new ApiError(
        'exit_already_logged',
        `entryEventId (${id}) is not an entry that awaits its exit`,
      );
  }
  await storeAccessEvent(
    context,
    decideAttempt({ ...attempt, kind, code, visitorName, plate, unitId }, null),
  );
}
