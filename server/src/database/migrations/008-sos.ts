import {
  allowNull,
  column,
  createOrganizationTable,
  type MigrationDatabase,
} from '../schemaBuilder';

export async function up(database: MigrationDatabase): Promise<void> {
  await createOrganizationTable(database, 'sos_alerts', {
    columns: {
      version: column.integer,
      member_id: column.reference('members'),
      unit_id: allowNull(column.reference('units')),
      trigger: column.binaryText(16),
      is_test: column.boolean,
      status: column.binaryText(16),
      is_on_console: column.boolean,
      lat: allowNull(column.double),
      lng: allowNull(column.double),
      accuracy_m: allowNull(column.double),
      last_location_at: allowNull(column.instant),
      triggered_at: column.instant,
      last_triggered_at: column.instant,
      created_at: column.instant,
      opened_at: column.instant,
      acknowledged_at: allowNull(column.instant),
      en_route_at: allowNull(column.instant),
      closed_at: allowNull(column.instant),
      response_time_ms: allowNull(column.double),
      responder_id: allowNull(column.reference('members')),
      resolved_note: allowNull(column.text(2000)),
      responder_count: column.integer,
      has_security_staff: column.boolean,
      sms_status: column.binaryText(16),
      dispatch_count: column.integer,
      escalation_count: column.integer,
    },
    indexes: {
      created: ['organization_id', 'created_at'],
      console: ['organization_id', 'is_on_console', 'created_at'],
      status: ['organization_id', 'status', 'created_at'],
      member: ['organization_id', 'member_id', 'created_at'],
    },
  });

  await createOrganizationTable(database, 'sos_triggers', {
    columns: { alert_id: column.reference('sos_alerts', 'cascade') },
  });

  await createOrganizationTable(database, 'sos_early_cancellations', {
    columns: { member_id: column.reference('members', 'cascade'), trigger_id: column.id },
    primaryKey: ['organization_id', 'member_id', 'trigger_id'],
  });
}
