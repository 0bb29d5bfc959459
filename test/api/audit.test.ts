import { expect, test } from 'vitest';
import {
  createTestMember,
  createTestOrganization,
  createTestUnit,
  setUpTestServer,
} from '../support/api';

const server = setUpTestServer();

const listEvents = async ({ admin }, query = {}) =>
  (await admin.call('listAuditEvents', { query })).items;

test('records who changed what and when, newest first, for this organization only', async () => {
  await createTestUnit(await createTestOrganization(server), 'Z-9');
  const organization = await createTestOrganization(server, { modules: ['visitors'] });
  await organization.admin.call('updateOrganization', {
    body: { name: 'Los Encinos', onDutyPhone: '+12025550100', modules: ['rounds'] },
  });

  const events = await listEvents(organization);
  expect(events).toMatchObject([
    { action: 'organization.module_enabled', params: { moduleKey: 'rounds' } },
    { action: 'organization.module_disabled', params: { moduleKey: 'visitors' } },
    { action: 'organization.on_duty_phone_changed' },
    {
      action: 'organization.created',
      actorName: 'Test Administrator',
      createdAt: server.clock.getInstant(),
    },
  ]);
  expect(JSON.stringify(events)).not.toContain('2025550100');
});

test('a refused change records no event', async () => {
  const organization = await createTestOrganization(server);
  await createTestUnit(organization, 'A-1');
  await expect(createTestUnit(organization, 'A-1')).rejects.toThrow('unit_label_taken');
  expect(await listEvents(organization)).toHaveLength(2);
});

test("filters by actor, module and the organization's calendar day", async () => {
  const organization = await createTestOrganization(server);
  const editor = await createTestMember(
    organization,
    { permissions: { organization: 'write' } },
    { fullName: 'Eva Marín' },
  );
  server.clock.setTime('2027-03-03T05:59:59.999Z');
  await editor.call('createUnit', { body: { label: 'A-1' } });
  server.clock.advanceTime(1);
  await createTestUnit(organization, 'A-2');

  const listLabels = async query =>
    (await listEvents(organization, query)).map(event => event.params.label);
  expect(await listLabels({ actorMemberId: editor.memberId, module: 'organization' })).toEqual([
    'A-1',
  ]);
  expect(await listLabels({ fromDate: '2027-03-02', toDate: '2027-03-02' })).toEqual(['A-1']);
  expect(await listLabels({ fromDate: '2027-03-03' })).toEqual(['A-2']);
  expect((await listEvents(organization, { module: 'members' }))[0].subjectName).toBe('Eva Marín');
});
