import { SECOND_MS } from '@gatefold/contract';
import { beforeAll, describe, expect, test } from 'vitest';
import {
  createTestOrganization,
  createTestUnit,
  hasMysql,
  setUpTestServer,
} from '../../support/api';
import { createTestTicket, listTicketIds } from '../../support/maintenance';
import { listIndexedSources, runSearchIndexJob } from '../../support/search';

const server = setUpTestServer();

/** A ticket's description, the searches that find only it, and those that find nothing. */
const EXAMPLES = [
  ['Mariana Soto called', ['mariana', 'SOT', 'soto mari', '  called   Soto '], ['riana', 'soto x']],
  ['Leak (kitchen)\nsince Monday', ['kitchen', 'since', '(kitchen', 'monday, leak'], ['itchen']],
  ['⚠️Urgent: ¿elevator?', ['urgent', 'elevator', '⚠️'], ['%', '_', 'ele%tor']],
  ["O'Brien-Vega", ["o'brien", 'O’Brien', 'brien', 'vega', 'brien vega'], ['vega-brien']],
  ['Parcel 1Z999AA10123456784', ['1z999aa10123456784', '6784', '1Z 999 AA1 0123'], ['6785']],
  ['Electroencephalograph', ['electroencephalograph'], ['electroencephalogram']],
  ['水管漏水了', ['漏水'], ['电梯']],
];

// The stand-in has no accent-insensitive comparison.
const ACCENT_SEARCHES = hasMysql ? ['nunez', 'NÚÑEZ', 'soren', 'angel nuñez', 'Ángél'] : [];
EXAMPLES.push(['Ángel Søren Núñez', ['Núñez', 'Søren', ...ACCENT_SEARCHES], ['ñez']]);

let admin;
let unitTicketId;
const ticketIds = new Map();

beforeAll(async () => {
  const organization = await createTestOrganization(server);
  admin = organization.admin;
  const unitId = await createTestUnit(organization, 'K-13');
  const createTicket = async fields => (await createTestTicket(admin, { unitId, ...fields })).id;
  for (const [description] of EXAMPLES)
    ticketIds.set(description, await createTicket({ description }));
  unitTicketId = await createTicket({ unitId: await createTestUnit(organization, 'K-3') });
  server.clock.advanceTime(SECOND_MS);
  for (let index = 0; index < 12; index++) await createTicket();
});

describe.each([false, true])('with the records indexed: %s', isIndexed => {
  beforeAll(async () => {
    if (isIndexed) await runSearchIndexJob(server);
    expect((await listIndexedSources(server)).includes('tickets')).toBe(isIndexed);
  });

  test.each(EXAMPLES)('finds %j by %j, and not by %j', async (description, hits, misses) => {
    for (const search of hits)
      expect(await listTicketIds(admin, { search }), search).toEqual([ticketIds.get(description)]);
    for (const search of misses) expect(await listTicketIds(admin, { search }), search).toEqual([]);
  });

  test.each(['k3', 'K-3', 'k 3', 'K.3', 'sink k3'])('finds a unit label by %j', async search => {
    expect(await listTicketIds(admin, { search })).toEqual([unitTicketId]);
  });

  test('accepts the largest number of words', async () => {
    expect(await listTicketIds(admin, { search: 'q '.repeat(60) })).toEqual([]);
  });
});
