import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createTestOrganization, hasMysql, runConcurrently, setUpTestServer } from '../support/api';

const server = setUpTestServer();

test.skipIf(!hasMysql)('a join that scans a table keeps the index order of a page', async () => {
  await runConcurrently(2, () => createTestOrganization(server));
  const { rows } = await sql`explain select roles.id, users.email
    from roles force index (primary) left join users on users.full_name = roles.name
    order by roles.id limit 1`.execute(server.database.withoutPlugins());

  expect(rows.map(row => row.type)).toEqual(['index', 'ALL']);
  expect(rows.map(row => row.Extra).join()).not.toMatch(/join buffer|temporary|filesort/);
});
