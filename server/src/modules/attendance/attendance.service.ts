import {
  addMilliseconds,
  calculateDistanceMeters,
  getReportedCoordinates,
  isWithinRadius,
  MINUTE_MS,
  type AttendanceFlag,
  type AttendanceRecord,
  type LocationOption,
} from '@gatefold/contract';
import type { MemberContext, OrganizationContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { ApiError, requireFound } from '../../http/ApiError';
import { publishChange } from '../../realtime/publish';
import { createId } from '../../utils/ids';
import { listMemberLocations } from '../members/memberLinks.repository';
import { lockMember } from '../members/memberLocks.repository';
import type { RequestBody } from '../serverModule';
import { insertRecord, listActiveLocations, listRecords } from './attendance.repository';
import { addShiftFlags, calculateDurationMinutes, getOpenShiftCutoff } from './shiftRules';
import { findOpenShift, insertShift, updateShift, type StoredShift } from './shifts.repository';

const REPEAT_INTERVAL_MS = 5 * MINUTE_MS;

type AttendanceBody = RequestBody<'createAttendance'>;

/** The supervision of rounds also shows who is on duty. */
export function publishShiftChange(context: OrganizationContext, memberId: string): void {
  publishChange(
    context,
    { memberIds: [memberId], permissions: ['attendance:admin', 'rounds:admin'] },
    'attendance',
    'rounds',
  );
}

export async function markCheckOutMissing(
  context: OrganizationContext,
  shift: StoredShift,
): Promise<void> {
  await updateShift(context, shift.id, {
    status: 'unfinished',
    ...addShiftFlags(shift, ['missing_check_out']),
  });
  publishShiftChange(context, shift.memberId);
}

/** The caller's open shift, unless it is past the limit and only waits for the expiry job. */
export async function findCurrentShift(context: MemberContext): Promise<StoredShift | undefined> {
  const shift = await findOpenShift(context, context.member.id);
  return shift && shift.startedAt > getOpenShiftCutoff(context.clock.now()) ? shift : undefined;
}

/** A member with no assigned location may use any. */
async function listPermittedLocations(context: MemberContext): Promise<LocationOption[]> {
  const locations = await listActiveLocations(context);
  const links = await listMemberLocations(context, context.member.id);
  const assignedLocations = locations.filter(({ id }) =>
    links.some(link => link.locationId === id),
  );
  return assignedLocations.length > 0 ? assignedLocations : locations;
}

/** The requested location, otherwise the one whose edge is nearest, otherwise the first. */
function selectLocation(
  locations: readonly LocationOption[],
  body: AttendanceBody,
): LocationOption {
  if (body.locationId)
    return requireFound(
      locations.find(({ id }) => id === body.locationId),
      `locationId (${body.locationId})`,
    );

  const coordinates = getReportedCoordinates(body);
  const getEdgeDistanceM = (location: LocationOption): number =>
    coordinates ? calculateDistanceMeters(location, coordinates) - location.radiusM : 0;
  const [location] = [...locations].sort(
    (first, second) => getEdgeDistanceM(first) - getEdgeDistanceM(second),
  );
  if (!location)
    throw new ApiError('no_check_in_location', 'The organization has no active location');
  return location;
}

function buildRecord(
  { member, clock }: MemberContext,
  ids: { id: string; shiftId: string },
  body: AttendanceBody,
  locations: readonly LocationOption[],
): AttendanceRecord {
  const location = selectLocation(locations, body);
  const coordinates = getReportedCoordinates(body);
  const flags: AttendanceFlag[] = [];
  if (!coordinates) flags.push('no_position');
  else if (!isWithinRadius(location, coordinates)) flags.push('outside_radius');
  if (body.isMocked) flags.push('mocked_position');

  return {
    ...ids,
    flags,
    kind: body.kind,
    memberId: member.id,
    locationId: location.id,
    locationName: location.name,
    at: clock.now(),
    lat: body.lat ?? null,
    lng: body.lng ?? null,
    accuracyM: body.accuracyM ?? null,
    distanceM: coordinates ? calculateDistanceMeters(location, coordinates) : null,
  };
}

async function startShift(
  context: MemberContext,
  id: string,
  body: AttendanceBody,
): Promise<AttendanceRecord> {
  const record = buildRecord(
    context,
    { id, shiftId: createId() },
    body,
    await listPermittedLocations(context),
  );
  const previousShift = await findOpenShift(context, record.memberId);
  if (previousShift) await markCheckOutMissing(context, previousShift);
  await insertShift(context, {
    id: record.shiftId,
    memberId: record.memberId,
    locationId: record.locationId,
    status: 'open',
    startedAt: record.at,
    endedAt: null,
    durationMinutes: 0,
    flags: record.flags,
    needsReview: record.flags.length > 0,
  });
  return record;
}

async function endShift(
  context: MemberContext,
  id: string,
  body: AttendanceBody,
  shift: StoredShift | undefined,
): Promise<AttendanceRecord> {
  if (!shift) throw new ApiError('not_checked_in', 'kind (out) requires an open shift');
  const record = buildRecord(context, { id, shiftId: shift.id }, body, [
    { ...shift.location, id: shift.locationId, name: shift.locationName },
    ...(await listPermittedLocations(context)),
  ]);
  await updateShift(context, shift.id, {
    status: 'closed',
    endedAt: record.at,
    durationMinutes: calculateDurationMinutes(shift.startedAt, record.at),
    ...addShiftFlags(shift, record.flags),
  });
  return record;
}

/** A double tap resolves to the first tap's record, also when the two requests have different ids. */
export function recordAttendance(
  context: MemberContext,
  id: string,
  body: AttendanceBody,
): Promise<{ record: AttendanceRecord; isRepeat: boolean }> {
  const memberId = context.member.id;
  return runInTransaction(context, async context => {
    await lockMember(context, memberId);
    const [storedRecord] = await listRecords(context, { id, memberId });
    if (storedRecord) return { record: storedRecord, isRepeat: true };

    const shift = await findCurrentShift(context);
    const from = addMilliseconds(context.clock.now(), -REPEAT_INTERVAL_MS);
    const latestRecord = (await listRecords(context, { memberId, from })).at(-1);
    const isCheckIn = body.kind === 'in';
    if (latestRecord?.kind === body.kind && isCheckIn === Boolean(shift))
      return { record: latestRecord, isRepeat: true };

    const record = isCheckIn
      ? await startShift(context, id, body)
      : await endShift(context, id, body, shift);
    await insertRecord(context, record);
    publishShiftChange(context, memberId);
    return { record, isRepeat: false };
  });
}
