import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createTestOrganization, hasMysql, runConcurrently, setUpTestServer } from '../support/api';

const server = setUpTestServer();

test.skipIf(!hasMysql)('a join that scans a table uses no join buffer', async () => {
  await runConcurrently(2, () => createTestOrganization(server));
  const { rows } = await sql`explain select roles.id, users.email
    from roles left join users on users.full_name = roles.name`.execute(
    server.database.withoutPlugins(),
  );

  expect(rows[1].type).toBe('ALL');
  expect(rows.map(row => row.Extra).join()).not.toContain('join buffer');
});
