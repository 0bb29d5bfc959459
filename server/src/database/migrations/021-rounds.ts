import {
  allowNull,
  column,
  createOrganizationTable,
  type MigrationDatabase,
} from '../schemaBuilder';

export async function up(database: MigrationDatabase): Promise<void> {
  await createOrganizationTable(database, 'round_routes', {
    columns: {
      name: column.text(120),
      version: column.integer,
      archived_at: allowNull(column.instant),
    },
    indexes: { name: ['organization_id', 'archived_at', 'name'] },
  });

  await createOrganizationTable(database, 'round_route_versions', {
    columns: {
      route_id: column.reference('round_routes'),
      version: column.integer,
      checkpoints: column.json,
    },
    primaryKey: ['route_id', 'version'],
  });

  await createOrganizationTable(database, 'round_schedules', {
    columns: {
      route_id: column.reference('round_routes'),
      weekdays: column.json,
      start_times: column.json,
      allowance_minutes: column.integer,
      guard_id: allowNull(column.reference('members')),
      pending_from: column.instant,
      next_check_at: column.instant,
    },
    indexes: { next_check: ['next_check_at'] },
  });

  await createOrganizationTable(database, 'round_runs', {
    columns: {
      route_id: column.reference('round_routes'),
      route_version: column.integer,
      route_name: column.text(120),
      guard_id: allowNull(column.reference('members')),
      status: column.binaryText(16),
      scheduled_at: allowNull(column.instant),
      started_at: column.instant,
      deadline_at: column.instant,
      ended_at: allowNull(column.instant),
      checkpoint_count: column.integer,
      visit_count: column.integer,
      is_flagged: column.boolean,
      note: allowNull(column.text(1000)),
      replaced_run_id: allowNull(column.id),
    },
    uniqueIndexes: { occurrence: ['organization_id', 'route_id', 'scheduled_at'] },
    indexes: {
      started: ['organization_id', 'started_at'],
      status: ['organization_id', 'status', 'started_at'],
      flagged: ['organization_id', 'is_flagged', 'started_at'],
      guard: ['organization_id', 'guard_id', 'started_at'],
      deadline: ['status', 'deadline_at'],
      replaced: ['replaced_run_id'],
    },
  });

  await createOrganizationTable(database, 'checkpoint_visits', {
    columns: {
      run_id: column.reference('round_runs'),
      checkpoint_index: column.integer,
      at: column.instant,
      received_at: column.instant,
      lat: allowNull(column.double),
      lng: allowNull(column.double),
      accuracy_m: allowNull(column.double),
      distance_m: allowNull(column.double),
      flags: column.json,
      note: allowNull(column.text(1000)),
    },
    uniqueIndexes: { checkpoint: ['organization_id', 'run_id', 'checkpoint_index'] },
  });
}
