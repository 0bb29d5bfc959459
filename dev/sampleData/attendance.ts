import { HOUR_MS, MINUTE_MS, type AttendanceKind, type LocationOption } from '@gatefold/contract';
import type { MemberCaller } from '../factories';
import type { SampleContext } from './sampleContext';

const WORKED_DAY_OFFSETS = [-13, -12, -11, -9, -8, -6, -5, -4, -2, -1];
const SHIFT_MS = 8 * HOUR_MS;

type Irregularity = 'noCheckOut' | 'corrected' | 'outsideRadius';
type Worker = {
  caller: MemberCaller;
  locationName: string;
  startTime: string;
  /** The age of the open shift. Default: off duty. */
  onDutyMs?: number;
  /** Keeps only the latest of `WORKED_DAY_OFFSETS`. */
  dayCount?: number;
  /** By day offset. */
  irregularities?: Record<number, Irregularity>;
};

function recordAttendance(
  caller: MemberCaller,
  kind: AttendanceKind,
  { lat, lng }: LocationOption,
  offsetDegrees = kind === 'in' ? -0.0003 : 0.0003,
): Promise<{ shiftId: string; at: string }> {
  return caller.call('createAttendance', {
    body: { kind, lat, lng: lng + offsetDegrees, accuracyM: 9 },
  });
}

async function seedWorker(
  context: SampleContext,
  manager: MemberCaller,
  worker: Worker,
): Promise<void> {
  const {
    server: { clock },
    getInstant,
    rewindClock,
  } = context;
  const { caller, locationName, startTime, onDutyMs = 0, irregularities = {} } = worker;
  const [location] = (await caller.call('listLocationOptions', { query: { search: locationName } }))
    .items;
  if (!location) throw new Error(`The sample location ${locationName} is missing`);
  clock.setTime(getInstant(Math.min(...WORKED_DAY_OFFSETS) - 1, startTime));
  await manager.call('updateMember', {
    params: { id: caller.memberId },
    body: { locationIds: [location.id] },
  });

  const dayOffsets = WORKED_DAY_OFFSETS.slice(-(worker.dayCount ?? Infinity));
  for (const [index, dayOffset] of dayOffsets.entries()) {
    const startMs = Date.parse(getInstant(dayOffset, startTime)) - ((index * 7) % 11) * MINUTE_MS;
    if (startMs + SHIFT_MS + HOUR_MS > Date.now() - onDutyMs) continue;
    const irregularity = irregularities[dayOffset];
    clock.setTime(new Date(startMs));
    const { shiftId, at } = await recordAttendance(
      caller,
      'in',
      location,
      irregularity === 'outsideRadius' ? -0.003 : undefined,
    );

    clock.advanceTime(SHIFT_MS + ((index * caller.user.fullName.length) % 45) * MINUTE_MS);
    if (irregularity === 'corrected') {
      await manager.call('correctShift', {
        params: { id: shiftId },
        body: {
          startedAt: at,
          endedAt: clock.getInstant(),
          reason: 'The phone ran out of battery.',
        },
      });
    } else if (irregularity !== 'noCheckOut') await recordAttendance(caller, 'out', location);
  }

  rewindClock(onDutyMs);
  if (onDutyMs > 0) await recordAttendance(caller, 'in', location);
}

export async function seedAttendance(context: SampleContext): Promise<void> {
  const { members, business, businessStaff, facility, facilityStaff } = context;
  const workers: Worker[] = [
    {
      caller: members.employee,
      locationName: 'Main gate',
      startTime: '08:00',
      irregularities: { [-8]: 'corrected', [-5]: 'noCheckOut', [-2]: 'outsideRadius' },
    },
    {
      caller: members.supervisor,
      locationName: 'Clubhouse',
      startTime: '09:00',
      onDutyMs: 1.4 * HOUR_MS,
    },
    {
      caller: members.guard,
      locationName: 'Main gate',
      startTime: '06:00',
      onDutyMs: 3.2 * HOUR_MS,
    },
  ];
  for (const worker of workers) await seedWorker(context, members.admin, worker);

  for (const [{ admin }, staff, locationName, startTime] of [
    [business, businessStaff, 'Head office', '09:00'],
    [facility, facilityStaff, 'North yard', '07:00'],
  ] as const) {
    for (const [index, caller] of Object.values(staff).entries())
      await seedWorker(context, admin, {
        caller,
        locationName,
        startTime,
        dayCount: 4,
        onDutyMs: Math.max(0, 2.6 - 1.5 * index) * HOUR_MS,
      });
  }
}
