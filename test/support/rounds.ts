import { createTestMember, createTestOrganization } from '../../dev/factories';

/** Checkpoints 111 m apart on a line that runs north. */
export function buildCheckpoints(count) {
  return Array.from({ length: count }, (_, index) => ({
    name: `Point ${index + 1}`,
    lat: 19.432608 + index * 0.001,
    lng: -99.133209,
  }));
}

/** A new organization with a supervisor, a guard and the route "Perimeter". */
export async function createRoundsFixture(server, checkpoints = buildCheckpoints(3)) {
  const organization = await createTestOrganization(server);
  const supervisor = await createTestMember(organization, 'supervisor');
  const guard = await createTestMember(organization, 'security', { fullName: 'Carlos Díaz' });
  const route = await supervisor.call('createRoundRoute', {
    body: { name: 'Perimeter', checkpoints },
  });

  return {
    organization,
    supervisor,
    guard,
    route,
    startRun: (body = {}) => guard.call('createRoundRun', { body: { routeId: route.id, ...body } }),
    sendVisit({ id }, checkpointIndex, body = {}) {
      const { lat, lng } = checkpoints[checkpointIndex] ?? checkpoints[0];
      return guard.send('createCheckpointVisit', {
        params: { id },
        body: { checkpointIndex, lat, lng, ...body },
      });
    },
    getRun: ({ id }) => supervisor.call('getRoundRun', { params: { id } }),
    listRuns: async (query = {}) => (await supervisor.call('listRoundRuns', { query })).items,
    createSchedule: (body = {}) =>
      supervisor.call('createRoundSchedule', {
        body: {
          routeId: route.id,
          weekdays: [1, 2, 3, 4, 5, 6, 7],
          startTimes: ['13:00'],
          allowanceMinutes: 60,
          ...body,
        },
      }),
  };
}

/** Sets the clock to a local time in March 2027, in the default zone of test organizations. */
export async function runJobsAtLocalTime(server, timeOfDay, day = '01') {
  server.clock.setTime(`2027-03-${day}T${timeOfDay}:00-06:00`);
  await server.runDueJobs();
}

/** The text in the printed label, which no JSON response holds. */
export async function readLabelText(server, route, checkpointIndex) {
  const { checkpoints } = await server.database
    .selectFrom('roundRouteVersions')
    .select('checkpoints')
    .where('routeId', '=', route.id)
    .where('version', '=', route.version)
    .executeTakeFirstOrThrow();
  return JSON.parse(checkpoints)[checkpointIndex].labelText;
}
