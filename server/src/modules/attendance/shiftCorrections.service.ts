import { HOUR_MS, type ShiftRecord } from '@gatefold/contract';
import type { MemberContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { ApiError, requireFound } from '../../http/ApiError';
import { createId } from '../../utils/ids';
import { recordAuditEvent } from '../audit/audit.service';
import { lockMember } from '../members/memberLocks.repository';
import { notifyMembers } from '../notifications/notifications.service';
import type { RequestBody } from '../serverModule';
import { listActiveLocations, listRecords } from './attendance.repository';
import { publishShiftChange } from './attendance.service';
import { insertCorrection, listCorrections } from './shiftCorrections.repository';
import { calculateDurationMinutes } from './shiftRules';
import {
  findOverlappingShift,
  findShift,
  insertShift,
  updateShift,
  type StoredShift,
} from './shifts.repository';

const CORRECTED_SHIFT_LIMIT_HOURS = 72;

type ShiftTimes = Pick<StoredShift, 'id' | 'memberId' | 'status' | 'startedAt' | 'endedAt'>;

export async function findShiftDetails(
  context: MemberContext,
  id: string,
): Promise<ShiftRecord | undefined> {
  const shift = await findShift(context, id);
  return (
    shift && {
      ...shift,
      records: await listRecords(context, { shiftId: id }),
      corrections: await listCorrections(context, id),
    }
  );
}

export async function getShiftDetails(context: MemberContext, id: string): Promise<ShiftRecord> {
  return requireFound(await findShiftDetails(context, id), 'shift');
}

async function validateShiftTimes(context: MemberContext, shift: ShiftTimes): Promise<void> {
  const now = context.clock.now();
  const { startedAt } = shift;
  const endedAt = shift.endedAt ?? (shift.status === 'open' ? now : startedAt);
  for (const [path, time] of Object.entries({ startedAt, endedAt })) {
    if (time > now)
      throw new ApiError(
        'shift_in_future',
        `${path} (${time.toISOString()}) must not be in the future`,
        { path },
      );
  }
  if (endedAt < startedAt) {
    throw new ApiError(
      'end_before_start',
      `endedAt must not be earlier than startedAt (${startedAt.toISOString()})`,
      { path: 'endedAt' },
    );
  }
  if (endedAt.getTime() - startedAt.getTime() > CORRECTED_SHIFT_LIMIT_HOURS * HOUR_MS) {
    throw new ApiError(
      'shift_too_long',
      `endedAt must be within ${CORRECTED_SHIFT_LIMIT_HOURS} hours of startedAt`,
      {
        path: 'endedAt',
        params: { maximum: CORRECTED_SHIFT_LIMIT_HOURS },
      },
    );
  }
  const overlappingShift = await findOverlappingShift(context, shift, endedAt);
  if (overlappingShift) {
    throw new ApiError('shift_overlap', `The times overlap shift ${overlappingShift.id}`, {
      params: { startedAt: overlappingShift.startedAt.toISOString() },
    });
  }
}

/** `previous` is absent for a shift that the correction adds. */
async function recordCorrection(
  context: MemberContext,
  correction: { id: string; reason: string },
  { id: shiftId, memberId, startedAt, endedAt }: ShiftTimes,
  previous?: ShiftTimes,
): Promise<void> {
  await insertCorrection(context, {
    ...correction,
    shiftId,
    startedAt,
    endedAt,
    authorMemberId: context.member.id,
    previousStartedAt: previous?.startedAt ?? null,
    previousEndedAt: previous?.endedAt ?? null,
    createdAt: context.clock.now(),
  });
  const event = { recordId: shiftId, params: { startedAt: startedAt.toISOString() } };
  await recordAuditEvent(context, {
    ...event,
    action: previous ? 'attendance.shift_corrected' : 'attendance.shift_added',
    subjectMemberId: memberId,
  });
  await notifyMembers(
    context,
    { permission: 'attendance:read', memberIds: [memberId], exceptMemberId: context.member.id },
    { ...event, type: 'attendance.shift_corrected' },
  );
  publishShiftChange(context, memberId);
}

export function addShift(
  context: MemberContext,
  id: string,
  { memberId, locationId, startedAt, endedAt, reason }: RequestBody<'createShift'>,
): Promise<ShiftRecord> {
  return runInTransaction(context, async context => {
    if (!(await lockMember(context, memberId)))
      throw new ApiError('not_found', `memberId (${memberId}) was not found`);
    const locations = await listActiveLocations(context);
    requireFound(
      locations.find(location => location.id === locationId),
      `locationId (${locationId})`,
    );

    const shift = { id, memberId, status: 'closed' as const, startedAt, endedAt };
    await validateShiftTimes(context, shift);
    await insertShift(context, {
      ...shift,
      locationId,
      durationMinutes: calculateDurationMinutes(startedAt, endedAt),
      flags: [],
      needsReview: false,
    });
    await recordCorrection(context, { id: createId(), reason }, shift);
    return getShiftDetails(context, id);
  });
}

export async function correctShift(
  context: MemberContext,
  id: string,
  correctionId: string,
  body: RequestBody<'correctShift'>,
): Promise<ShiftRecord> {
  const { memberId } = requireFound(await findShift(context, id), 'shift');
  return runInTransaction(context, async context => {
    await lockMember(context, memberId);
    const previous = requireFound(await findShift(context, id), 'shift');
    const { startedAt, endedAt = previous.endedAt, reason } = body;
    const changes = {
      startedAt,
      endedAt,
      status: endedAt ? ('closed' as const) : previous.status,
      durationMinutes: endedAt ? calculateDurationMinutes(startedAt, endedAt) : 0,
      needsReview: false,
    };
    const shift = { ...previous, ...changes };
    await validateShiftTimes(context, shift);
    await updateShift(context, id, changes);
    await recordCorrection(context, { id: correctionId, reason }, shift, previous);
    return getShiftDetails(context, id);
  });
}
