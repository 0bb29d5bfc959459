import { DAY_MS, MINUTE_MS, type RoundRoute, type RouteInput } from '@gatefold/contract';
import type { MemberCaller } from '../factories';
import type { SampleContext } from './sampleContext';

const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
const START_TIMES = ['06:00', '14:00', '22:00'];
const ALLOWANCE_MINUTES = 60;
const VISIT_INTERVAL_MS = 4.3 * MINUTE_MS;
const HISTORY_DAY_COUNT = 6;

const PERIMETER_CHECKPOINTS = [
  { name: 'Main gate', lat: 19.432608, lng: -99.133209 },
  { name: 'Tower A lobby', lat: 19.43342, lng: -99.13448 },
  { name: 'Clubhouse and pool', lat: 19.43452, lng: -99.13334 },
  { name: 'Tower B lobby', lat: 19.43368, lng: -99.13205 },
  { name: 'Service entrance', lat: 19.43275, lng: -99.13172 },
];

type VisitDetails = Partial<RouteInput<'createCheckpointVisit'>['body']>;

/** By the index of the scheduled round: its visits, or null where nobody starts it. */
const IRREGULAR_ROUNDS: Record<number, VisitDetails[] | null> = {
  2: null,
  7: [{}, {}, {}],
  11: [{}, {}, { accuracyM: 65 }, {}, {}],
  14: null,
  15: [{}, {}, { note: 'The pool gate was open. I locked it.' }, {}, {}],
  16: [{}, { note: 'The lamp over the side door is out.' }],
};

async function walkRoute(
  { server }: SampleContext,
  guard: MemberCaller,
  route: RoundRoute,
  visits: readonly VisitDetails[],
): Promise<{ id: string }> {
  const { id } = await guard.call('createRoundRun', { body: { routeId: route.id } });
  for (const [checkpointIndex, { lat, lng }] of route.checkpoints
    .slice(0, visits.length)
    .entries()) {
    server.clock.advanceTime(VISIT_INTERVAL_MS);
    await guard.call('createCheckpointVisit', {
      params: { id },
      body: {
        checkpointIndex,
        lat: lat + 0.00004 * (checkpointIndex + 1),
        lng,
        accuracyM: 8,
        ...visits[checkpointIndex],
      },
    });
  }
  return { id };
}

async function seedHistory(
  context: SampleContext,
  route: RoundRoute,
  scheduleId: string,
): Promise<void> {
  const { server, members, getInstant } = context;
  const startTimesMs = Array.from(
    { length: HISTORY_DAY_COUNT + 1 },
    (_, index) => index - HISTORY_DAY_COUNT,
  )
    .flatMap(dayOffset => START_TIMES.map(time => Date.parse(getInstant(dayOffset, time))))
    .filter(timeMs => timeMs + ALLOWANCE_MINUTES * MINUTE_MS < Date.now());

  for (const [index, timeMs] of startTimesMs.entries()) {
    const { [index]: visits = route.checkpoints.map(() => ({})) } = IRREGULAR_ROUNDS;
    if (!visits) {
      server.clock.setTime(new Date(timeMs + (ALLOWANCE_MINUTES + 1) * MINUTE_MS));
      // An edit records the missed round at once, where the job would on its next run.
      await members.supervisor.call('updateRoundSchedule', {
        params: { id: scheduleId },
        body: { guardId: members.guard.memberId },
      });
      continue;
    }
    server.clock.setTime(new Date(timeMs + (index % 5) * MINUTE_MS));
    const params = await walkRoute(context, members.guard, route, visits);
    if (visits.length < route.checkpoints.length)
      await members.guard.call('finishRoundRun', {
        params,
        body: { note: 'Called back to the gate for a moving truck.' },
      });
  }
}

async function seedCommunityRounds(context: SampleContext): Promise<void> {
  const { server, members, getInstant, rewindClock } = context;
  const { supervisor, guard } = members;

  server.clock.setTime(getInstant(-HISTORY_DAY_COUNT, '00:00'));
  const perimeter = await supervisor.call('createRoundRoute', {
    body: { name: 'Perimeter', checkpoints: PERIMETER_CHECKPOINTS },
  });
  const { id } = await supervisor.call('createRoundSchedule', {
    body: {
      routeId: perimeter.id,
      weekdays: EVERY_DAY,
      startTimes: START_TIMES,
      allowanceMinutes: ALLOWANCE_MINUTES,
      guardId: guard.memberId,
    },
  });

  const commonAreas = await supervisor.call('createRoundRoute', {
    body: {
      name: 'Common areas',
      checkpoints: [
        { name: 'Playground', lat: 19.43335, lng: -99.13365 },
        { name: 'Gym', lat: 19.43402, lng: -99.13398 },
        { name: 'Tennis court', lat: 19.43428, lng: -99.13262 },
        { name: 'Visitor parking', lat: 19.43312, lng: -99.13255 },
      ],
    },
  });

  const basements = await supervisor.call('createRoundRoute', {
    body: {
      name: 'Basements',
      checkpoints: [
        { name: 'Parking ramp', lat: 19.43295, lng: -99.13385 },
        { name: 'Pump room', lat: 19.43348, lng: -99.13432, usesQrLabel: true },
        { name: 'Electrical room', lat: 19.43362, lng: -99.13228, usesQrLabel: true },
      ],
    },
  });
  await seedHistory(context, perimeter, id);

  rewindClock(3 * VISIT_INTERVAL_MS);
  await supervisor.call('updateRoundSchedule', { params: { id }, body: { guardId: null } });
  await walkRoute(context, supervisor, commonAreas, [{}, {}]);
  await supervisor.call('createRoundSchedule', {
    body: {
      routeId: basements.id,
      weekdays: [1, 3, 5],
      startTimes: ['10:30'],
      allowanceMinutes: 45,
      guardId: guard.memberId,
    },
  });
}

async function seedFacilityRounds(context: SampleContext): Promise<void> {
  const { server, facility, facilityStaff, getInstant, rewindClock } = context;
  rewindClock(HISTORY_DAY_COUNT * DAY_MS);
  const fence = await facility.admin.call('createRoundRoute', {
    body: {
      name: 'Yard fence',
      checkpoints: [
        { name: 'Truck gate', lat: 19.6002, lng: -99.1865 },
        { name: 'Fuel tank', lat: 19.6014, lng: -99.1881 },
        { name: 'Cold store', lat: 19.6022, lng: -99.1854 },
      ],
    },
  });
  for (const dayOffset of [-4, -3, -2, -1]) {
    server.clock.setTime(getInstant(dayOffset, '12:00'));
    await walkRoute(context, facilityStaff.guard, fence, [{}, {}, {}]);
  }
  rewindClock(0);
  await facility.admin.call('createRoundSchedule', {
    body: {
      routeId: fence.id,
      weekdays: EVERY_DAY,
      startTimes: ['12:00'],
      allowanceMinutes: ALLOWANCE_MINUTES,
    },
  });
}

export async function seedRounds(context: SampleContext): Promise<void> {
  await seedCommunityRounds(context);
  await seedFacilityRounds(context);
}
