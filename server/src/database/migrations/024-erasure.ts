import { sql } from 'kysely';
import {
  allowNull,
  column,
  createOrganizationTable,
  type MigrationDatabase,
} from '../schemaBuilder';

/** Pairs a stored delivery `d` with the members `m` that belonged to its unit while it waited. */
const UNIT_MEMBER_JOINS = [
  sql`join member_units u on u.organization_id = d.organization_id and u.unit_id = d.unit_id
        and (d.status = 'waiting' or coalesce(d.collected_at, d.returned_at) >= u.start_date)
      join members m on m.id = u.member_id`,
  // A move-out deletes the unit link, and leaves the notifications that the occupant received.
  sql`join notifications n on n.organization_id = d.organization_id and n.record_id = d.id
      join members m on m.organization_id = d.organization_id and m.user_id = n.user_id`,
  sql`join notifications n on n.organization_id = d.organization_id and n.record_id = d.id
      join members m on m.organization_id = d.organization_id and m.former_user_id = n.user_id`,
];

const NAME_COLUMNS = { recipientName: 'recipient_name', collectedByName: 'collected_by_name' };

export async function up(database: MigrationDatabase): Promise<void> {
  await createOrganizationTable(database, 'former_identifiers', {
    columns: {
      member_id: column.reference('members'),
      full_name: allowNull(column.text(120)),
      email: allowNull(column.binaryText(254)),
      phone: allowNull(column.binaryText(16)),
      replaced_at: column.instant,
    },
  });

  await createOrganizationTable(database, 'delivery_name_links', {
    columns: {
      delivery_id: column.reference('deliveries', 'cascade'),
      name_field: column.binaryText(16),
      member_id: column.reference('members'),
      is_provisional: column.boolean,
    },
    primaryKey: ['organization_id', 'delivery_id', 'name_field', 'member_id'],
  });

  for (const [nameField, nameColumn] of Object.entries(NAME_COLUMNS)) {
    for (const joins of UNIT_MEMBER_JOINS) {
      await sql`insert ignore into delivery_name_links
          (organization_id, delivery_id, name_field, member_id, is_provisional)
        select d.organization_id, d.id, ${nameField}, m.id, m.status in ('invited', 'pending')
        from deliveries d ${joins}
        where m.full_name = d.${sql.ref(nameColumn)}`.execute(database);
    }
  }
}
