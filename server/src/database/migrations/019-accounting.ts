import {
  allowNull,
  column,
  createOrganizationTable,
  type MigrationDatabase,
} from '../schemaBuilder';

const amount = column.decimal(12, 2);
const total = column.decimal(20, 2);
const description = column.text(200);
const reference = allowNull(column.text(60));

async function createChargeTables(database: MigrationDatabase): Promise<void> {
  const chargeColumns = {
    description,
    method: column.binaryText(16),
    amount,
    created_at: column.instant,
  };

  await createOrganizationTable(database, 'recurring_charges', {
    columns: {
      ...chargeColumns,
      day_of_month: column.integer,
      next_date: column.date,
      status: column.binaryText(16),
    },
    indexes: { due: ['status', 'next_date'] },
  });

  await createOrganizationTable(database, 'recurring_charge_units', {
    columns: {
      recurring_charge_id: column.reference('recurring_charges', 'cascade'),
      unit_id: column.reference('units'),
    },
    primaryKey: ['organization_id', 'recurring_charge_id', 'unit_id'],
  });

  await createOrganizationTable(database, 'charge_batches', {
    columns: {
      ...chargeColumns,
      date: column.date,
      unit_count: column.integer,
      total,
      // Not a foreign key, because a batch outlives its recurring charge.
      recurring_charge_id: allowNull(column.id),
      notified_at: allowNull(column.instant),
      reversed_at: allowNull(column.instant),
    },
    uniqueIndexes: { occurrence: ['organization_id', 'recurring_charge_id', 'date'] },
    indexes: { date: ['organization_id', 'date'] },
  });
}

async function createSummaryTables(database: MigrationDatabase): Promise<void> {
  await createOrganizationTable(database, 'ledgers', {
    columns: { last_entry_number: column.integer },
    primaryKey: ['organization_id'],
  });

  await createOrganizationTable(database, 'ledger_months', {
    columns: { month: column.binaryText(7), charged: total, collected: total },
    primaryKey: ['organization_id', 'month'],
  });

  await createOrganizationTable(database, 'unit_balances', {
    columns: {
      unit_id: column.reference('units'),
      balance: total,
      last_entry_number: column.integer,
      oldest_unpaid_date: allowNull(column.date),
      reminded_at: allowNull(column.instant),
    },
    primaryKey: ['organization_id', 'unit_id'],
    indexes: { arrears: ['organization_id', 'oldest_unpaid_date', 'unit_id', 'balance'] },
  });
}

export async function up(database: MigrationDatabase): Promise<void> {
  await createChargeTables(database);
  await createSummaryTables(database);

  await createOrganizationTable(database, 'ledger_entries', {
    columns: {
      entry_number: column.integer,
      unit_id: column.reference('units'),
      kind: column.binaryText(16),
      amount,
      description,
      date: column.date,
      reference,
      reversal_of_id: allowNull(column.id),
      charge_batch_id: allowNull(column.reference('charge_batches')),
      author_member_id: allowNull(column.reference('members')),
      created_at: column.instant,
    },
    uniqueIndexes: { reversal: ['reversal_of_id'] },
    indexes: {
      date: ['organization_id', 'date', 'entry_number'],
      // `kind` and `amount` let the index alone answer the sums of a running balance.
      unit: ['organization_id', 'unit_id', 'date', 'entry_number', 'kind', 'amount'],
    },
  });

  await createOrganizationTable(database, 'payment_reports', {
    columns: {
      unit_id: column.reference('units'),
      reporter_id: column.reference('members'),
      amount,
      date: column.date,
      reference,
      status: column.binaryText(16),
      rejection_reason: allowNull(description),
      ledger_entry_id: allowNull(column.reference('ledger_entries')),
      reviewed_at: allowNull(column.instant),
      created_at: column.instant,
    },
    indexes: {
      created: ['organization_id', 'created_at'],
      status: ['organization_id', 'status', 'created_at'],
      unit: ['organization_id', 'unit_id', 'created_at'],
      reporter: ['organization_id', 'reporter_id', 'created_at'],
    },
  });
}
