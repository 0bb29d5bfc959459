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
      inviter_member_id: allowNull(column.id),
      import_key: allowNull(column.binaryText(64)),
      join_request_id: allowNull(column.id),
      join_note: allowNull(column.text(200)),
      sort_name: allowNull({
        type: "varchar(254) generated always as (coalesce(full_name, email, '')) stored",
      }),
      created_at: column.instant,
    },
    uniqueIndexes: { user: ['user_id', 'organization_id'], invite_code: ['invite_code'] },
    indexes: {
      status: ['organization_id', 'status', 'full_name'],
      directory: ['organization_id', 'sort_name'],
      directory_status: ['organization_id', 'status', 'sort_name'],
      directory_role: ['organization_id', 'role_id', 'sort_name'],
      email: ['email'],
    },
  });

  await createOrganizationTable(database, 'member_settings', {
    columns: { join_code: allowNull(column.binaryText(16)) },
    primaryKey: ['organization_id'],
    uniqueIndexes: { join_code: ['join_code'] },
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
