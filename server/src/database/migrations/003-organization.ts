import {
  allowNull,
  column,
  createOrganizationTable,
  createTable,
  setDefault,
  type MigrationDatabase,
} from '../schemaBuilder';

export async function up(database: MigrationDatabase): Promise<void> {
  await createTable(database, 'organizations', {
    columns: {
      name: column.text(120),
      type: column.binaryText(16),
      time_zone: column.binaryText(64),
      currency: column.binaryText(3),
      on_duty_phone: allowNull(column.binaryText(16)),
      emergency_number: allowNull(column.binaryText(16)),
      is_setup_dismissed: setDefault(column.boolean, false),
      created_at: column.instant,
    },
  });

  await createOrganizationTable(database, 'organization_modules', {
    columns: { module: column.binaryText(32) },
    primaryKey: ['organization_id', 'module'],
  });

  await createOrganizationTable(database, 'roles', {
    columns: {
      key: allowNull(column.binaryText(32)),
      name: column.text(60),
      permissions: column.json,
      created_at: column.instant,
    },
    uniqueIndexes: { name: ['organization_id', 'name'] },
  });

  await createOrganizationTable(database, 'locations', {
    columns: {
      name: column.text(120),
      lat: column.double,
      lng: column.double,
      radius_m: column.integer,
      archived_at: allowNull(column.instant),
    },
    indexes: { name: ['organization_id', 'name'] },
  });

  await createOrganizationTable(database, 'units', {
    columns: {
      label: column.text(60),
      sort_key: column.binaryText(191),
      ownership_share: allowNull(column.decimal(12, 6)),
      archived_at: allowNull(column.instant),
    },
    uniqueIndexes: { label: ['organization_id', 'label'] },
    // It holds every column, because totals, searches and the quorum read all units.
    indexes: {
      sort_key: ['organization_id', 'sort_key', 'id', 'archived_at', 'label', 'ownership_share'],
    },
  });
}
