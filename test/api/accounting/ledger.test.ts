import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { createLedgerFixture } from '../../support/accounting';
import {
  createTestMember,
  createTestOrganization,
  expectError,
  expectFieldError,
  runConcurrently,
  setUpTestServer,
} from '../../support/api';
import { listInboxItems } from '../../support/notifications';

const server = setUpTestServer();
let fixture, organization, accountant, owner, unitId, unitIds;

beforeEach(async () => {
  fixture = await createLedgerFixture(server);
  ({ organization, accountant, owner, unitId, unitIds } = fixture);
});

test('the balance is payments minus charges, and the owner is notified of each', async () => {
  expect(await fixture.getLedger(owner)).toMatchObject({
    balance: '0.00',
    items: [],
    nextCursor: null,
  });
  await fixture.postEntry();
  await fixture.postEntry({ kind: 'payment', amount: '40.00', reference: 'SPEI 1' });

  expect(await fixture.getLedger(owner)).toMatchObject({
    balance: '-60.00',
    openingBalance: null,
    items: [
      { kind: 'payment', amount: '40.00', reference: 'SPEI 1', runningBalance: '-60.00' },
      { kind: 'charge', amount: '100.00', reference: null, runningBalance: '-100.00' },
    ],
  });
  expect((await owner.call('getHomeSummary')).accounting).toEqual({
    debts: [{ unitId, unitLabel: 'A-1', balance: '-60.00' }],
  });
  expect(await listInboxItems(owner, 'accounting.')).toMatchObject([
    { type: 'accounting.payment_posted' },
    { type: 'accounting.charge_posted' },
  ]);
});

test('returns 422 for an amount that is not a positive DECIMAL(12,2) string', async () => {
  for (const amount of ['0.00', '-5.00', '1.005', '1e3', '100', '10000000000.00', '1.00\n']) {
    const response = await accountant.send('createLedgerEntry', {
      body: fixture.buildEntryBody({ amount }),
    });
    expectFieldError(response, 'amount', 'invalid_amount');
  }
  expect((await fixture.getLedger()).items).toEqual([]);
});

test('sums beyond the range of one amount stay exact', async () => {
  await fixture.postEntry({ amount: '9999999999.99' });
  await fixture.postEntry({ amount: '9999999999.99' });
  expect((await fixture.getLedger()).balance).toBe('-19999999999.98');
  expect((await accountant.call('getLedgerSummary')).owed).toBe('19999999999.98');
});

test('a repeated id posts once, and conflicts for another caller', async () => {
  const body = fixture.buildEntryBody({ id: randomUUID() });
  const responses = await runConcurrently(3, () => accountant.send('createLedgerEntry', { body }));
  expect(responses.map(response => response.status).sort()).toEqual([200, 200, 201]);
  expectError(await organization.admin.send('createLedgerEntry', { body }), 409, 'id_conflict');
  expect((await fixture.getLedger()).balance).toBe('-100.00');
});

test('concurrent entries get consecutive numbers and all count', async () => {
  const entries = await runConcurrently(8, () => fixture.postEntry({ amount: '0.10' }));
  expect(entries.map(entry => entry.entryNumber).sort()).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
  expect((await fixture.getLedger()).balance).toBe('-0.80');
});

test('a reversed charge is neither charged nor collected, and a second reversal returns 409', async () => {
  const charge = await fixture.postEntry({ date: '2027-02-01' });
  const responses = await runConcurrently(4, () =>
    fixture.reverseEntry(charge, { id: randomUUID() }),
  );
  expect(responses.map(response => response.status).sort()).toEqual([201, 409, 409, 409]);
  const reversal = responses.find(response => response.status === 201).body;

  expect((await fixture.reverseEntry(charge, { id: reversal.id })).status).toBe(200);
  expectError(await fixture.reverseEntry(charge), 409, 'already_reversed');
  expectError(await fixture.reverseEntry(reversal), 409, 'reversal_not_reversible');
  expect(await fixture.getLedger()).toMatchObject({
    balance: '0.00',
    items: [
      { reversalOfId: charge.id, date: '2027-02-01' },
      { ...charge, reversedById: reversal.id },
    ],
  });
  expect(await accountant.call('getLedgerSummary')).toMatchObject({
    charged: '0.00',
    collected: '0.00',
    owed: '0.00',
  });
});

test('accounting:write posts but does not reverse', async () => {
  const clerk = await createTestMember(organization, { permissions: { accounting: 'write' } });
  const { id } = await clerk.call('createLedgerEntry', { body: fixture.buildEntryBody() });
  expectError(
    await clerk.send('reverseLedgerEntry', { params: { id }, body: { reason: 'Mistake' } }),
    403,
    'permission_denied',
  );
});

test('a new occupant sees earlier entries, and their later reversals, only as one opening balance', async () => {
  const earlierCharge = await fixture.postEntry({ date: '2027-01-01', description: 'Noise fine' });
  const mistake = await fixture.postEntry({ date: '2027-01-02', description: 'Noise fine' });
  const tenant = await createTestMember(organization, 'resident', {
    units: [{ unitId, relation: 'tenant', startDate: '2027-02-01' }],
  });
  await fixture.reverseEntry(mistake, { reason: 'Noise fine twice' });
  await fixture.postEntry({
    kind: 'payment',
    amount: '30.00',
    date: '2027-01-31',
    description: 'Noise fine',
  });
  await fixture.postEntry({ amount: '50.00', date: '2027-02-01' });

  expect(await fixture.getLedger(tenant)).toMatchObject({
    balance: '-120.00',
    openingBalance: '-70.00',
    openingDate: '2027-02-01',
    items: [{ amount: '50.00', runningBalance: '-120.00' }],
  });
  const { nextCursor } = await fixture.getLedger(owner, unitId, { limit: 2 });
  expect((await fixture.getLedger(tenant, unitId, { cursor: nextCursor })).items).toEqual([]);
  expectError(
    await tenant.send('getLedgerEntry', { params: { id: earlierCharge.id } }),
    404,
    'not_found',
  );
  expect(await listInboxItems(tenant, 'accounting.')).toMatchObject([
    { params: { description: 'Dues' } },
  ]);
  expect((await fixture.getLedger(owner)).items).toHaveLength(5);
});

test('returns 404 to a neighbor and to another organization', async () => {
  const entry = await fixture.postEntry({ unitId: unitIds[1] });
  const { admin: foreignAdmin } = await createTestOrganization(server);
  const params = { id: entry.id };
  const responses = await Promise.all([
    ...[owner, foreignAdmin].flatMap(caller => [
      caller.send('getUnitLedger', { params: { id: unitIds[1] } }),
      caller.send('getLedgerEntry', { params }),
    ]),
    foreignAdmin.send('createLedgerEntry', { body: fixture.buildEntryBody() }),
    foreignAdmin.send('reverseLedgerEntry', { params, body: { reason: 'Mistake' } }),
    foreignAdmin.send('exportLedger', { query: { unitId } }),
    foreignAdmin.send('sendPaymentReminders', { body: { unitId } }),
  ]);
  for (const response of responses) expectError(response, 404, 'not_found');
});

test('the export has a byte-order mark, escapes formulas and keeps amounts numeric', async () => {
  const descriptions = ['=1+1', '+52', '-cmd', '@SUM(A1)', 'The "pool"', 'Line\nbreak', 'Muñoz'];
  for (const description of descriptions) await fixture.postEntry({ description, amount: '60.00' });
  await fixture.reverseEntry(await fixture.postEntry({ kind: 'payment', amount: '40.00' }));

  const { bytes, headers } = await accountant.send('exportLedger');
  const expectedCells = [
    "'=1+1",
    "'+52",
    "'-cmd",
    "'@SUM(A1)",
    '"The ""pool"""',
    '"Line\nbreak"',
    'Muñoz',
  ];
  expect(headers.get('content-type')).toBe('text/csv; charset=utf-8');
  expect(bytes.toString().split('\r\n')).toEqual([
    '\ufeffdate,unit,kind,description,amount',
    ...expectedCells.map(cell => `2027-03-01,A-1,charge,${cell},-60.00`),
    '2027-03-01,A-1,payment,Dues,40.00',
    '2027-03-01,A-1,reversal,Mistake,-40.00',
    '',
  ]);
});

test('the export filters by unit and by an inclusive date range', async () => {
  for (const date of ['2027-03-01', '2027-02-28', '2027-02-01', '2027-01-31'])
    await fixture.postEntry({ date });
  await fixture.postEntry({ unitId: unitIds[1], date: '2027-02-10' });

  const csv = await accountant.call('exportLedger', {
    query: { unitId, from: '2027-02-01', to: '2027-02-28' },
  });
  expect(csv.match(/^\d[\d-]+/gm)).toEqual(['2027-02-01', '2027-02-28']);
  expectFieldError(
    await accountant.send('exportLedger', { query: { from: '2027-02-02', to: '2027-02-01' } }),
    'to',
    'end_before_start',
  );
});
