import { beforeAll, expect, test } from 'vitest';
import { seedSampleData } from '../../../dev/sampleData/seedSampleData';
import {
  listPositionRows,
  listRowsContaining,
  listUnrelatedRows,
  readAllRows,
} from '../../support/databaseScan';
import { eraseMember } from '../../support/erasure';
import { startTestServer } from '../../support/testServer';

const SEED_TIMEOUT_MS = 240_000;

/** Any request or worker can change these. */
const VOLATILE_TABLES = ['jobs', 'sessions'];
const RETAINED_TABLES = ['members', 'ledger_entries', 'access_events'];

let server, sample;

// The sample data exercises every module, so the scan also covers a module that is added later.
beforeAll(async () => {
  server = await startTestServer();
  sample = await seedSampleData(server);
  server.clock.setTime(new Date());
  return () => server.stopServer();
}, SEED_TIMEOUT_MS);

async function readSettledRows() {
  await server.runDueJobs();
  return readAllRows(server.database);
}

test('the scan finds positions in the sample data', async () => {
  expect(listPositionRows(await readSettledRows(), sample.members.guard.memberId)).not.toEqual([]);
});

test.each(['owner', 'guard', 'employee'])(
  'no table holds personal data of the erased %s, and other records are unchanged',
  async login => {
    const member = sample.members[login];
    const { memberId, user } = member;
    const { fullName, email, phone } = await sample.community.admin.call('getMember', {
      params: { id: memberId },
    });
    const personalTexts = [fullName, email, phone.slice(-10), user.id];
    const rowsBefore = await readSettledRows();
    expect(listRowsContaining(rowsBefore, personalTexts)).not.toEqual([]);

    await eraseMember(sample.community, member);
    const rows = await readSettledRows();
    expect(listRowsContaining(rows, personalTexts)).toEqual([]);
    expect(listPositionRows(rows, memberId)).toEqual([]);

    const texts = new Set(rows.map(row => row.text));
    const changedRows = listUnrelatedRows(rowsBefore, [memberId, ...personalTexts]).filter(
      row => !texts.has(row.text) && !VOLATILE_TABLES.includes(row.table),
    );
    expect(changedRows).toEqual([]);

    const listRetainedRecords = allRows =>
      allRows
        .filter(row => RETAINED_TABLES.includes(row.table))
        .map(row => `${row.values.id} ${row.values.amount} ${row.text.includes(memberId)}`)
        .sort();
    expect(listRetainedRecords(rows)).toEqual(listRetainedRecords(rowsBefore));
  },
);
