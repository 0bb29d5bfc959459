import { HOUR_MS } from '@gatefold/contract';

/** Advances the clock until the recurring job indexes the records that exist now. */
export async function runSearchIndexJob(server) {
  server.clock.advanceTime(2 * HOUR_MS);
  await server.runDueJobs();
}

/** The ids of every page of a list. */
export async function listAllIds(caller, routeName, query) {
  const ids = [];
  let cursor;
  do {
    const page = await caller.call(routeName, { query: { ...query, cursor } });
    ids.push(...page.items.map(item => item.id));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return ids;
}

export async function listIndexedSources({ database }) {
  const rows = await database.selectFrom('searchCoverage').select('source').execute();
  return rows.map(row => row.source);
}
