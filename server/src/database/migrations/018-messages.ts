import { column, createOrganizationTable, type MigrationDatabase } from '../schemaBuilder';

export async function up(database: MigrationDatabase): Promise<void> {
  await createOrganizationTable(database, 'message_threads', {
    columns: {
      member_id: column.reference('members'),
      subject: column.text(120),
      message_count: column.integer,
      unread_count: column.integer,
      last_message_side: column.binaryText(16),
      last_message_excerpt: column.text(160),
      last_message_at: column.instant,
    },
    indexes: {
      latest: ['organization_id', 'last_message_at'],
      member: ['organization_id', 'member_id', 'last_message_at'],
      unread: ['organization_id', 'last_message_side', 'unread_count'],
    },
  });

  await createOrganizationTable(database, 'messages', {
    columns: {
      thread_id: column.reference('message_threads', 'cascade'),
      sequence: column.integer,
      side: column.binaryText(16),
      author_member_id: column.reference('members'),
      body: column.text(4000),
      created_at: column.instant,
    },
    uniqueIndexes: { sequence: ['organization_id', 'thread_id', 'sequence'] },
  });
}
