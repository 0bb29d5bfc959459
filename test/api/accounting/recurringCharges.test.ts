import { recurringChargesJob } from '@gatefold/server/modules/accounting/recurringCharges.job';
import { expect, onTestFinished, test } from 'vitest';
import { startLocalServer } from '../../../dev/startLocalServer';
import { createLedgerFixture } from '../../support/accounting';
import {
  createTestOrganization,
  createTestUnit,
  expectError,
  expectFieldError,
  setUpTestServer,
} from '../../support/api';
import { listInboxItems } from '../../support/notifications';

const server = setUpTestServer();
const body = { method: 'fixed', amount: '100.00', description: 'Dues', dayOfMonth: 5 };

async function createDuesFixture(overrides = {}) {
  const fixture = await createLedgerFixture(server);
  const { id } = await fixture.accountant.call('createRecurringCharge', {
    body: { ...body, ...overrides },
  });
  return {
    ...fixture,
    params: { id },
    updateDues: changes =>
      fixture.accountant.call('updateRecurringCharge', { params: { id }, body: changes }),
    listChargeDates: async () =>
      (await fixture.getLedger()).items.map(entry => entry.date).reverse(),
  };
}

async function runJobsAt(instant) {
  server.clock.setTime(instant);
  await server.runDueJobs();
}

test("posts once when the due date starts in the organization's time zone", async () => {
  const { listChargeDates, getLedger } = await createDuesFixture();
  await runJobsAt('2027-03-05T05:50:00Z');
  expect(await listChargeDates()).toEqual([]);
  await runJobsAt('2027-03-05T06:00:00Z');
  await runJobsAt('2027-03-05T07:00:00Z');
  expect((await getLedger()).items).toMatchObject([
    { date: '2027-03-05', amount: '100.00', authorMemberId: null },
  ]);
});

test('posts each month missed during downtime, and dues for the 31st on the last day of February', async () => {
  server.clock.setTime('2027-01-20T18:00:00Z');
  const { listChargeDates } = await createDuesFixture({ dayOfMonth: 31 });
  await runJobsAt('2027-04-02T18:00:00Z');
  expect(await listChargeDates()).toEqual(['2027-01-31', '2027-02-28', '2027-03-31']);
});

test('concurrent runs on two servers post one charge per unit and month', async () => {
  const { accountant, listChargeDates } = await createDuesFixture();
  const { database, clock } = server;
  const secondServer = await startLocalServer({ database, clock, smsGateway: null });
  onTestFinished(() => secondServer.close());
  clock.setTime('2027-04-06T18:00:00Z');
  // The direct calls overlap, as runs do when a worker outlives its claim on the job.
  await Promise.all(
    [server, secondServer].flatMap(({ context, runDueJobs }) => [
      recurringChargesJob.run(context),
      runDueJobs(),
    ]),
  );
  expect(await listChargeDates()).toEqual(['2027-03-05', '2027-04-05']);
  expect((await accountant.call('getLedgerSummary')).charged).toBe('600.00');
});

test('posts the current month at once when firstMonth includes it, and rejects an earlier month', async () => {
  server.clock.setTime('2027-03-20T18:00:00Z');
  const { accountant, listChargeDates } = await createDuesFixture({ firstMonth: '2027-03' });
  expect(await listChargeDates()).toEqual(['2027-03-05']);
  expect((await accountant.call('createRecurringCharge', { body })).nextDate).toBe('2027-04-05');
  expectFieldError(
    await accountant.send('createRecurringCharge', { body: { ...body, firstMonth: '2027-02' } }),
    'firstMonth',
    'first_month_in_past',
  );
});

test('a later day, another amount and other units apply from the next month', async () => {
  const { accountant, unitId, updateDues, listChargeDates } = await createDuesFixture({
    dayOfMonth: 1,
  });
  expect(await updateDues({ dayOfMonth: 10, amount: '150.00', unitIds: [unitId] })).toMatchObject({
    unitIds: [unitId],
  });
  await runJobsAt('2027-04-10T18:00:00Z');
  expect(await listChargeDates()).toEqual(['2027-03-01', '2027-04-10']);
  expect((await accountant.call('getLedgerSummary')).charged).toBe('450.00');
});

test.each([
  [
    'the dues are paused',
    ({ updateDues }, isEnabled) => updateDues({ status: isEnabled ? 'active' : 'paused' }),
  ],
  [
    'the module is disabled',
    ({ organization }, isEnabled) =>
      organization.admin.call('updateOrganization', {
        body: { modules: isEnabled ? ['accounting'] : [] },
      }),
  ],
])('skips the months in which %s', async (_, setEnabled) => {
  const fixture = await createDuesFixture();
  await setEnabled(fixture, false);
  await runJobsAt('2027-03-20T18:00:00Z');
  await setEnabled(fixture, true);
  await runJobsAt('2027-04-05T18:00:00Z');
  expect(await fixture.listChargeDates()).toEqual(['2027-04-05']);
});

test('a unit without a share blocks split dues, with one notification, until it has one', async () => {
  const { organization, accountant, params, listChargeDates } = await createDuesFixture({
    method: 'share',
  });
  const id = await createTestUnit(organization, 'B-1');
  await runJobsAt('2027-03-05T18:00:00Z');
  await runJobsAt('2027-03-06T18:00:00Z');
  expect(await listChargeDates()).toEqual([]);
  expect((await accountant.call('getRecurringCharge', { params })).status).toBe('blocked');
  expect(await listInboxItems(accountant, 'accounting.')).toMatchObject([
    { type: 'accounting.recurring_charge_blocked' },
  ]);

  await organization.admin.call('updateUnit', { params: { id }, body: { ownershipShare: '1' } });
  await runJobsAt('2027-03-07T18:00:00Z');
  expect(await listChargeDates()).toEqual(['2027-03-05']);
  expect((await accountant.call('listRecurringCharges')).items).toMatchObject([
    { status: 'active' },
  ]);
});

test('deletion keeps the posted charges, and another organization gets 404', async () => {
  const { accountant, params, listChargeDates } = await createDuesFixture({ dayOfMonth: 1 });
  const { admin: foreignAdmin } = await createTestOrganization(server);
  expectError(await foreignAdmin.send('getRecurringCharge', { params }), 404, 'not_found');
  expectError(await foreignAdmin.send('updateRecurringCharge', { params, body }), 404, 'not_found');
  expectError(await foreignAdmin.send('deleteRecurringCharge', { params }), 404, 'not_found');

  await accountant.call('deleteRecurringCharge', { params });
  await runJobsAt('2027-04-01T18:00:00Z');
  expect(await listChargeDates()).toEqual(['2027-03-01']);
});
