import {
  allowNull,
  column,
  createOrganizationTable,
  setDefault,
  type MigrationDatabase,
} from '../schemaBuilder';

export async function up(database: MigrationDatabase): Promise<void> {
  await createOrganizationTable(database, 'access_events', {
    columns: {
      kind: column.binaryText(16),
      direction: column.binaryText(8),
      result: column.binaryText(8),
      reason: allowNull(column.binaryText(32)),
      at: column.instant,
      pass_id: allowNull(column.reference('passes')),
      code: allowNull(column.text(32)),
      visitor_name: allowNull(column.text(120)),
      plate: allowNull(column.text(32)),
      member_id: allowNull(column.reference('members')),
      unit_id: allowNull(column.reference('units')),
      guard_member_id: allowNull(column.reference('members')),
      uploader_member_id: allowNull(column.reference('members')),
      integration_id: allowNull(column.reference('integrations')),
      access_point_id: allowNull(column.reference('access_points')),
      note: allowNull(column.text(300)),
      conflict_reason: allowNull(column.binaryText(32)),
      conflict_status: allowNull(column.binaryText(16)),
      is_on_site: setDefault(column.boolean, false),
    },
    indexes: {
      // The search tests the columns after `id` in the index.
      at: ['organization_id', 'at', 'id', 'visitor_name', 'plate', 'code', 'member_id'],
      // With `direction`, the index also covers the daily entry counts.
      result: ['organization_id', 'result', 'at', 'id', 'direction'],
      unit: ['organization_id', 'unit_id', 'at'],
      pass: ['organization_id', 'pass_id', 'is_on_site'],
      on_site: ['organization_id', 'is_on_site', 'at'],
      conflict: ['organization_id', 'conflict_status', 'at'],
    },
  });

  await createOrganizationTable(database, 'denylist_entries', {
    columns: {
      kind: column.binaryText(16),
      value: column.text(120),
      match_key: column.binaryText(360),
      note: column.text(300),
    },
    uniqueIndexes: { match_key: ['organization_id', 'kind', 'match_key'] },
    indexes: { value: ['organization_id', 'value'] },
  });
}
