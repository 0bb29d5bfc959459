import { sql } from 'kysely';
import {
  column,
  createIndexes,
  createOrganizationTable,
  type MigrationDatabase,
} from '../schemaBuilder';

export async function up(database: MigrationDatabase): Promise<void> {
  await createIndexes(
    database,
    'notifications',
    { muted: ['user_id', 'is_muted', 'created_at', 'id'] },
    false,
  );

  await createOrganizationTable(database, 'unit_label_changes', {
    columns: { unit_id: column.id },
    primaryKey: ['organization_id', 'unit_id'],
  });
  await sql`insert ignore into unit_label_changes (organization_id, unit_id)
    select distinct snapshots.organization_id, snapshots.unit_id
    from assembly_unit_snapshots snapshots left join units on units.id = snapshots.unit_id
    where units.id is null or hex(snapshots.label) <> hex(units.label)`.execute(database);

  // `searchIndexJob` then adds the pair terms. It rewrites a history, but skips a member who has terms.
  await sql`delete from search_coverage where source in ('names', 'passes', 'credentials')`.execute(
    database,
  );
  await sql`delete from search_terms where source = 'names'`.execute(database);
}
