import { DAY_MS, HOUR_MS } from '@gatefold/contract';
import { expect, test } from 'vitest';
import {
  ApiCaller,
  createTestMember,
  createTestOrganization,
  setUpTestServer,
  TEST_START_TIME,
} from '../support/api';

const server = setUpTestServer();

test('prunes each kind of operational row after its period and no earlier', async () => {
  const organization = await createTestOrganization(server);
  const resident = await createTestMember(organization, 'resident');
  const { apiKey } = await organization.admin.call('createIntegration', {
    body: { name: 'Pump', type: 'sensor' },
  });
  await new ApiCaller(server.url).call('createEquipmentEvent', {
    body: { level: 3 },
    headers: { 'x-api-key': apiKey },
  });
  await resident.call('signOut');
  await server.runDueJobs();

  const selectIds = table => server.database.selectFrom(table).select('id');
  const expectations = [
    [7, selectIds('jobs').where('status', '=', 'done')],
    [30, selectIds('sessions').where('userId', '=', resident.user.id)],
    [90, selectIds('integrationEvents')],
    [180, selectIds('notifications')],
  ];
  for (const [dayCount, query] of expectations) {
    server.clock.setTime(new Date(Date.parse(TEST_START_TIME) + dayCount * DAY_MS));
    await server.runDueJobs();
    expect(await query.execute(), `day ${dayCount}`).not.toEqual([]);
    server.clock.advanceTime(HOUR_MS);
    await server.runDueJobs();
    expect(await query.execute(), `after day ${dayCount}`).toEqual([]);
  }

  // A session that expired by inactivity still serves SOS.
  expect(
    await selectIds('sessions').where('userId', '=', organization.admin.user.id).execute(),
  ).toHaveLength(1);
});
