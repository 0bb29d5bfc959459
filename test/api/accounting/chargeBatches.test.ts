import { randomUUID } from 'node:crypto';
import { insertUnits } from '@gatefold/server/modules/organization/units.repository';
import { expect, test } from 'vitest';
import { createLedgerFixture } from '../../support/accounting';
import {
  createTestMember,
  createTestOrganization,
  expectError,
  runConcurrently,
  setUpTestServer,
} from '../../support/api';
import { listInboxItems } from '../../support/notifications';

const server = setUpTestServer();
const body = { method: 'share', amount: '100.00', description: 'Roof repair', date: '2027-02-15' };

test('previews and posts 100.00 over three equal shares as 33.34, 33.33 and 33.33', async () => {
  const { accountant } = await createLedgerFixture(server);
  const preview = await accountant.call('previewChargeBatch', { body });
  expect(preview).toMatchObject({
    total: '100.00',
    items: [{ amount: '33.34' }, { amount: '33.33' }, { amount: '33.33' }],
  });
  expect((await accountant.call('getLedgerSummary')).charged).toBe('0.00');

  const id = randomUUID();
  const responses = await runConcurrently(2, () =>
    accountant.send('createChargeBatch', { body: { ...body, id } }),
  );
  expect(responses.map(response => response.status).sort()).toEqual([200, 201]);
  const { items } = await accountant.call('listUnitBalances');
  expect(items.map(item => item.balance)).toEqual(['-33.34', '-33.33', '-33.33']);
});

test('charges a fixed amount to the selected units and notifies only members who can read the entry', async () => {
  const { organization, accountant, owner, unitId, unitIds } = await createLedgerFixture(server);
  const newOccupant = await createTestMember(organization, 'resident', { unitId });
  const batch = await accountant.call('createChargeBatch', {
    body: { ...body, method: 'fixed', unitIds: [unitId, unitId, unitIds[2]] },
  });
  await server.runDueJobs();

  expect(batch).toMatchObject({ unitCount: 2, total: '200.00' });
  expect(await listInboxItems(owner, 'accounting.')).toMatchObject([
    { type: 'accounting.batch_posted' },
  ]);
  expect(await listInboxItems(newOccupant, 'accounting.')).toEqual([]);
});

test('posts no entry for a part that rounds to zero', async () => {
  const { accountant } = await createLedgerFixture(server);
  expect(
    await accountant.call('createChargeBatch', { body: { ...body, amount: '0.02' } }),
  ).toMatchObject({ unitCount: 2, total: '0.02' });
});

test('returns 422 that names the units without a share', async () => {
  const { accountant } = await createLedgerFixture(server, { shares: [undefined, '1', undefined] });
  for (const route of ['previewChargeBatch', 'createChargeBatch', 'createRecurringCharge']) {
    const response = await accountant.send(route, { body: { ...body, dayOfMonth: 5 } });
    expectError(response, 422, 'split_share_missing');
    expect(response.body).toMatchObject({
      detail: expect.stringContaining('A-1, A-3'),
      params: { units: 'A-1, A-3' },
    });
  }
  expect((await accountant.call('listChargeBatches')).items).toEqual([]);
});

test('reverses a batch once, and leaves out its entries that are already reversed', async () => {
  const { accountant, getLedger, reverseEntry } = await createLedgerFixture(server);
  const { id } = await accountant.call('createChargeBatch', { body });
  await reverseEntry((await getLedger()).items[0]);

  const responses = await runConcurrently(2, () =>
    accountant.send('reverseChargeBatch', { params: { id }, body: { reason: 'Wrong total' } }),
  );
  expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
  expect(await accountant.call('getLedgerSummary')).toMatchObject({
    charged: '0.00',
    collected: '0.00',
    owed: '0.00',
    credit: '0.00',
  });
});

test("does not reach another organization's units or batches", async () => {
  const { accountant, unitIds } = await createLedgerFixture(server);
  const { id } = await accountant.call('createChargeBatch', { body });
  const { admin: foreignAdmin } = await createTestOrganization(server);

  expectError(
    await foreignAdmin.send('createChargeBatch', { body: { ...body, unitIds } }),
    404,
    'not_found',
  );
  expectError(await foreignAdmin.send('createChargeBatch', { body }), 422, 'no_units_to_charge');
  expectError(
    await foreignAdmin.send('reverseChargeBatch', { params: { id }, body: { reason: 'Mistake' } }),
    404,
    'not_found',
  );
});

test('posts and exports more entries than one insert or export page holds', async () => {
  const { id: organizationId, admin } = await createTestOrganization(server);
  const labels = Array.from({ length: 2100 }, (_, index) => `U-${index}`);
  await insertUnits(
    { database: server.database, organizationId },
    labels.map(label => ({ id: randomUUID(), label })),
  );
  await admin.call('createChargeBatch', { body: { ...body, method: 'fixed' } });

  expect((await admin.call('exportLedger')).match(/U-\d+/g)).toEqual(labels);
  expect((await admin.call('getLedgerSummary')).owed).toBe('210000.00');
});
