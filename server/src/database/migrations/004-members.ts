import {
  allowNull,
  column,
  createOrganizationTable,
  type MigrationDatabase,
} from '../schemaBuilder';

export async function up(database: MigrationDatabase): Promise<void> {
  await createOrganizationTable(database, 'members', {
    columns: {
      user_id: allowNull(column.reference('users')),
      former_user_id: allowNull(column.reference('users')),
      role_id: allowNull(column.reference('roles')),
      status: column.binaryText(16),
      full_name: allowNull(column.text(120)),
      email: allowNull(column.binaryText(254)),
      phone: allowNull(column.binaryText(16)),
      invite_code: allowNull(column.binaryText(16)),
      invite_expires_at: allowNull(column.instant),
      created_at: column.instant,
    },
    uniqueIndexes: { user: ['user_id', 'organization_id'], invite_code: ['invite_code'] },
    indexes: { status: ['organization_id', 'status', 'full_name'] },
  });

  await createOrganizationTable(database, 'member_units', {
    columns: {
      member_id: column.reference('members', 'cascade'),
      unit_id: column.reference('units'),
      relation: column.binaryText(16),
      is_occupant: column.boolean,
      start_date: column.date,
    },
    primaryKey: ['organization_id', 'member_id', 'unit_id'],
  });

  await createOrganizationTable(database, 'member_locations', {
    columns: {
      member_id: column.reference('members', 'cascade'),
      location_id: column.reference('locations'),
    },
    primaryKey: ['organization_id', 'member_id', 'location_id'],
  });
}
