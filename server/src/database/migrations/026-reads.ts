import {
  allowNull,
  column,
  createIndexes,
  createOrganizationTable,
  type MigrationDatabase,
} from '../schemaBuilder';

const INDEXES_BY_TABLE: Record<string, Record<string, string[]>> = {
  // A search tests `label` in the index.
  assembly_unit_snapshots: {
    roster: ['organization_id', 'assembly_id', 'sort_key', 'unit_id', 'label'],
  },
  members: { directory_role_status: ['organization_id', 'role_id', 'status', 'sort_name'] },
  round_runs: {
    guard_status: ['organization_id', 'guard_id', 'status', 'started_at'],
    guard_flagged: ['organization_id', 'guard_id', 'is_flagged', 'started_at'],
  },
  sos_alerts: { closed: ['organization_id', 'closed_at'] },
  units: { archived: ['organization_id', 'archived_at', 'sort_key'] },
};

export async function up(database: MigrationDatabase): Promise<void> {
  for (const [table, indexes] of Object.entries(INDEXES_BY_TABLE))
    await createIndexes(database, table, indexes, false);

  await createOrganizationTable(database, 'daily_entry_counts', {
    columns: {
      date: column.date,
      time_zone: allowNull(column.binaryText(64)),
      entry_count: allowNull(column.integer),
    },
    primaryKey: ['organization_id', 'date'],
  });
}
