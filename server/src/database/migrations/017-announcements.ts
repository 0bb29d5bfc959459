import {
  allowNull,
  column,
  createOrganizationTable,
  type MigrationDatabase,
} from '../schemaBuilder';

export async function up(database: MigrationDatabase): Promise<void> {
  await createOrganizationTable(database, 'announcements', {
    columns: {
      author_member_id: column.reference('members'),
      title: column.text(160),
      body: column.longText,
      category: column.binaryText(16),
      is_for_everyone: column.boolean,
      pin_rank: column.integer,
      recipient_count: allowNull(column.integer),
      published_at: column.instant,
      edited_at: allowNull(column.instant),
    },
    indexes: {
      feed: ['organization_id', 'pin_rank', 'published_at'],
    },
  });

  await createOrganizationTable(database, 'announcement_roles', {
    columns: {
      announcement_id: column.reference('announcements', 'cascade'),
      role_id: column.reference('roles', 'cascade'),
    },
    primaryKey: ['organization_id', 'announcement_id', 'role_id'],
  });

  await createOrganizationTable(database, 'announcement_reads', {
    columns: {
      announcement_id: column.reference('announcements', 'cascade'),
      member_id: column.reference('members', 'cascade'),
    },
    primaryKey: ['organization_id', 'announcement_id', 'member_id'],
  });
}
