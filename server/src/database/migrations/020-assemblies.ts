import {
  allowNull,
  column,
  createOrganizationTable,
  type MigrationDatabase,
} from '../schemaBuilder';

const assemblyReference = column.reference('assemblies', 'cascade');
const assemblyUnitKey = ['organization_id', 'assembly_id', 'unit_id'];

export async function up(database: MigrationDatabase): Promise<void> {
  await createOrganizationTable(database, 'assemblies', {
    columns: {
      title: column.text(120),
      scheduled_at: column.instant,
      venue: allowNull(column.text(200)),
      agenda: allowNull(column.longText),
      notes: allowNull(column.longText),
      quorum_percent: column.integer,
      is_weighted: column.boolean,
      status: column.binaryText(16),
      reminded_at: allowNull(column.instant),
      opened_at: allowNull(column.instant),
      closed_at: allowNull(column.instant),
      final_quorum: allowNull(column.json),
    },
    indexes: {
      scheduled: ['organization_id', 'scheduled_at'],
      status: ['organization_id', 'status', 'scheduled_at'],
    },
  });

  await createOrganizationTable(database, 'assembly_attendees', {
    columns: { assembly_id: assemblyReference, member_id: column.reference('members') },
    primaryKey: ['organization_id', 'assembly_id', 'member_id'],
  });

  await createOrganizationTable(database, 'assembly_proxies', {
    columns: {
      assembly_id: assemblyReference,
      unit_id: column.reference('units'),
      grantor_member_id: column.reference('members'),
      member_id: column.reference('members'),
    },
    primaryKey: assemblyUnitKey,
  });

  await createOrganizationTable(database, 'assembly_presences', {
    columns: {
      assembly_id: assemblyReference,
      unit_id: column.reference('units'),
      presence: column.binaryText(16),
      member_id: allowNull(column.reference('members')),
    },
    primaryKey: assemblyUnitKey,
  });

  await createOrganizationTable(database, 'assembly_unit_snapshots', {
    columns: {
      assembly_id: assemblyReference,
      unit_id: column.id,
      label: column.text(60),
      sort_key: column.binaryText(191),
    },
    primaryKey: assemblyUnitKey,
    indexes: { sort_key: ['organization_id', 'assembly_id', 'sort_key'] },
  });

  await createOrganizationTable(database, 'motions', {
    columns: {
      assembly_id: assemblyReference,
      text: column.text(1000),
      majority_type: column.binaryText(16),
      status: column.binaryText(16),
      outcome: allowNull(column.json),
      created_at: column.instant,
    },
    indexes: { assembly: ['organization_id', 'assembly_id', 'created_at'] },
  });

  await createOrganizationTable(database, 'votes', {
    columns: {
      motion_id: column.reference('motions'),
      unit_id: column.reference('units'),
      choice: column.binaryText(8),
      is_paper_ballot: column.boolean,
      cast_by_member_id: column.reference('members'),
      cast_at: column.instant,
    },
    primaryKey: ['organization_id', 'motion_id', 'unit_id'],
  });
}
