import { DAY_MS } from '@gatefold/contract';
import { addDays } from '@gatefold/server/utils/calendar';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createLedgerFixture } from '../../support/accounting';
import { runConcurrently, setUpTestServer } from '../../support/api';
import { listInboxItems } from '../../support/notifications';

const TODAY = '2027-03-01';
const PROPERTY_TIMEOUT_MS = 120_000;
const server = setUpTestServer();

const formatCents = cents => (cents / 100).toFixed(2);
const sumCents = entries => entries.reduce((sum, { amount }) => sum + Math.round(amount * 100), 0);
const filterByKind = (entries, kind) => entries.filter(entry => entry.kind === kind);
const calculateBalanceCents = entries =>
  sumCents(filterByKind(entries, 'payment')) - sumCents(filterByKind(entries, 'charge'));
const filterEffective = (entries, kind) =>
  filterByKind(entries, kind).filter(entry => !entry.reversalOfId && !entry.reversedById);
const calculateTotals = entries => ({
  charged: formatCents(sumCents(filterEffective(entries, 'charge'))),
  collected: formatCents(sumCents(filterEffective(entries, 'payment'))),
});

function findOldestUnpaidDate(entries) {
  const charges = filterEffective(entries, 'charge').reverse();
  const paidCents = sumCents(filterEffective(entries, 'payment'));
  return (
    charges.find((_, index) => sumCents(charges.slice(0, index + 1)) > paidCents)?.date ?? null
  );
}

async function listAllEntries({ getLedger, accountant }, unitId) {
  const entries = [];
  let cursor;
  do {
    const page = await getLedger(accountant, unitId, { limit: 5, cursor });
    entries.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return entries;
}

async function runCommand(fixture, { type, index, cents, ageDays }) {
  const { accountant, unitIds } = fixture;
  const unitId = unitIds[index % unitIds.length];
  const values = { amount: formatCents(cents), date: addDays(TODAY, -ageDays), description: type };
  if (type === 'charge' || type === 'payment')
    await fixture.postEntry({ ...values, unitId, kind: type });
  else if (type === 'batch')
    await accountant.call('createChargeBatch', { body: { ...values, method: 'share' } });
  else if (type === 'reverseEntry') {
    const { items } = await fixture.getLedger(accountant, unitId);
    if (items.length > 0) await fixture.reverseEntry(items[index % items.length]);
  } else {
    const { items } = await accountant.call('listChargeBatches');
    if (items.length > 0)
      await accountant.send('reverseChargeBatch', {
        params: items[index % items.length],
        body: { reason: type },
      });
  }
}

async function expectSummariesToEqualEntries(fixture) {
  const { items: balances } = await fixture.accountant.call('listUnitBalances');
  const ledgers = await Promise.all(balances.map(({ unitId }) => listAllEntries(fixture, unitId)));
  expect(balances).toMatchObject(
    ledgers.map(entries => ({
      balance: formatCents(calculateBalanceCents(entries)),
      oldestUnpaidDate: findOldestUnpaidDate(entries),
    })),
  );
  for (const entries of ledgers) {
    const dates = entries.map(entry => entry.date);
    expect(dates).toEqual([...dates].sort().reverse());
    expect(entries.map(entry => entry.runningBalance)).toEqual(
      entries.map((_, index) => formatCents(calculateBalanceCents(entries.slice(index)))),
    );
  }

  const summary = await fixture.accountant.call('getLedgerSummary');
  const sumBalances = sign =>
    formatCents(
      ledgers.reduce((sum, entries) => sum + Math.max(0, sign * calculateBalanceCents(entries)), 0),
    );
  expect(summary).toMatchObject({
    ...calculateTotals(ledgers.flat()),
    owed: sumBalances(-1),
    credit: sumBalances(1),
    months: summary.months.map(({ month }) =>
      calculateTotals(ledgers.flat().filter(entry => entry.date.startsWith(month))),
    ),
  });
}

test(
  'balances, running balances, arrears and monthly totals equal the entries after every command',
  async () => {
    const command = fc.record({
      type: fc.constantFrom('charge', 'payment', 'batch', 'reverseEntry', 'reverseBatch'),
      index: fc.nat(100),
      // Repeated values produce exact settlements and entries of the same date.
      cents: fc.oneof(fc.constantFrom(1, 3000, 6000), fc.integer({ min: 1, max: 9000 })),
      ageDays: fc.oneof(fc.constantFrom(0, 40), fc.integer({ min: -5, max: 140 })),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(command, { minLength: 20, maxLength: 20 }), async commands => {
        const fixture = await createLedgerFixture(server, { shares: ['1', '2'] });
        for (const nextCommand of commands) {
          await runCommand(fixture, nextCommand);
          await expectSummariesToEqualEntries(fixture);
        }
      }),
      { seed: 1, numRuns: 8, endOnFailure: true },
    );
  },
  PROPERTY_TIMEOUT_MS,
);

test('groups arrears by the age of the oldest unpaid charge, with inclusive upper limits', async () => {
  const agesDays = [30, 31, 60, 61, 90, 91];
  const { accountant, unitIds, postEntry } = await createLedgerFixture(server, {
    shares: Array(7).fill('1'),
  });
  for (const [index, ageDays] of agesDays.entries())
    await postEntry({ unitId: unitIds[index], date: addDays(TODAY, -ageDays) });
  const listLabels = async query =>
    (await accountant.call('listUnitBalances', { query })).items.map(item => item.unitLabel);

  expect((await accountant.call('getLedgerSummary')).arrears).toEqual([
    { age: 'up_to_30', unitCount: 1, owed: '100.00' },
    { age: 'up_to_60', unitCount: 2, owed: '200.00' },
    { age: 'up_to_90', unitCount: 2, owed: '200.00' },
    { age: 'over_90', unitCount: 1, owed: '100.00' },
  ]);
  expect(await listLabels({ arrears: 'up_to_60' })).toEqual(['A-3', 'A-2']);
  expect(await listLabels({ search: 'a7' })).toEqual(['A-7']);
  for (const [arrears, expected] of [
    ['any', ['A-1']],
    [undefined, ['A-6', 'A-7']],
  ]) {
    const { nextCursor } = await accountant.call('listUnitBalances', {
      query: { arrears, limit: 5 },
    });
    expect(await listLabels({ arrears, cursor: nextCursor })).toEqual(expected);
  }
  expect((await accountant.call('getHomeSummary')).accounting.administration.arrearsUnitCount).toBe(
    6,
  );
});

test('reminds a unit in arrears once in 24 hours, and counts no unit without members', async () => {
  const { accountant, owner, unitIds, postEntry } = await createLedgerFixture(server);
  const sendReminders = async (body = {}) =>
    (await accountant.call('sendPaymentReminders', { body })).unitCount;
  expect(await sendReminders()).toBe(0);
  await postEntry();
  await postEntry({ unitId: unitIds[1] });

  expect(await sendReminders({ arrears: 'over_90' })).toBe(0);
  expect((await runConcurrently(3, () => sendReminders())).sort()).toEqual([0, 0, 1]);
  server.clock.setTime(server.clock.getInstant(DAY_MS));
  expect(await sendReminders({ unitId: unitIds[0] })).toBe(1);
  const notifications = await listInboxItems(owner, 'accounting.');
  expect(notifications.filter(({ type }) => type === 'accounting.payment_reminder')).toHaveLength(
    2,
  );
});

test('a unit is not in arrears before the date of its charge', async () => {
  const { accountant, postEntry } = await createLedgerFixture(server);
  await postEntry({ date: '2027-03-02' });
  const sendReminders = () => accountant.call('sendPaymentReminders', { body: {} });

  const { owed, credit, arrears } = await accountant.call('getLedgerSummary');
  expect([owed, credit, arrears[0].unitCount]).toEqual(['100.00', '0.00', 0]);
  expect(await sendReminders()).toEqual({ unitCount: 0 });

  server.clock.setTime('2027-03-02T00:00:00-06:00');
  expect(await sendReminders()).toEqual({ unitCount: 1 });
});
