import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { TEST_PASSWORD } from '../../dev/testLogins';
import { createTestMember, createTestOrganization, setUpTestServer } from '../support/api';
import { createTestPhone } from '../support/runtime';

const server = setUpTestServer();

async function startOfflineApp() {
  const organization = await createTestOrganization(server);
  const member = await createTestMember(organization, 'administrator');
  const phone = await createTestPhone(member);
  phone.setAirplaneMode(true);
  const app = await phone.startApp();

  function enqueueUnit(label, queue = 'gate') {
    const id = randomUUID();
    return app.outbox.enqueueEntry({
      id,
      queue,
      routeName: 'createUnit',
      input: { body: { id, label } },
      organizationId: organization.id,
      occurredAt: server.clock.getInstant(),
    });
  }
  const listLabels = async () =>
    (await organization.admin.call('listUnitOptions')).items.map(unit => unit.label);
  return { organization, member, phone, app, enqueueUnit, listLabels };
}

test('delivers stored entries after a restart, and a rejected entry blocks no other', async () => {
  const { phone, enqueueUnit, listLabels } = await startOfflineApp();
  for (const label of ['A-1', 'A-1', 'A-2']) await enqueueUnit(label);
  const app = await phone.startApp();
  phone.setAirplaneMode(false);

  await expect
    .poll(() => app.store.getState().outbox)
    .toMatchObject([{ rejection: { code: 'unit_label_taken' } }]);
  expect(await listLabels()).toEqual(['A-1', 'A-2']);
});

test('retries an entry whose response was lost and stores it once', async () => {
  const { phone, app, enqueueUnit, listLabels } = await startOfflineApp();
  Object.assign(phone.networkLink, { isDown: false, isDroppingResponses: true });
  await enqueueUnit('A-1');
  await expect.poll(listLabels).toEqual(['A-1']);
  expect(app.store.getState().outbox).toHaveLength(1);

  phone.networkLink.isDroppingResponses = false;
  phone.scheduler.advanceTime(10_000);
  await expect.poll(() => app.store.getState().outbox).toEqual([]);
  expect(await listLabels()).toEqual(['A-1']);
});

test("keeps an entry across sign-out and never sends it in another user's name", async () => {
  const { organization, member, phone, app, enqueueUnit, listLabels } = await startOfflineApp();
  await enqueueUnit('A-1');
  app.session.signOut();

  const otherAdministrator = await createTestMember(organization, 'administrator');
  phone.setAirplaneMode(false);
  await app.session.signIn({ email: otherAdministrator.user.email, password: TEST_PASSWORD });
  await enqueueUnit('B-1');
  await expect.poll(listLabels).toEqual(['B-1']);

  await app.session.signIn({ email: member.user.email, password: TEST_PASSWORD });
  await expect.poll(listLabels).toEqual(['A-1', 'B-1']);
});

test('delivers an entry when the storage is full', async () => {
  const { phone, enqueueUnit, listLabels } = await startOfflineApp();
  phone.services.keyValueStorage.setItem = () => Promise.reject(new Error('Storage is full'));
  await enqueueUnit('A-1', 'sos');
  phone.setAirplaneMode(false);
  await expect.poll(listLabels).toEqual(['A-1']);
});
