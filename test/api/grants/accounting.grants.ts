import { ADMINISTRATOR, RESIDENTS } from './roleGroups';

export const requiredModule = 'accounting';

export const grants = {
  'POST ~/ledger-entries': ADMINISTRATOR,
  'GET ~/ledger-entries/:id': RESIDENTS,
  'POST ~/ledger-entries/:id/reversal': ADMINISTRATOR,
  'GET ~/units/:id/ledger': RESIDENTS,
  'GET ~/ledger.csv': ADMINISTRATOR,
  'GET ~/ledger-summary': ADMINISTRATOR,
  'GET ~/unit-balances': ADMINISTRATOR,
  'POST ~/payment-reminders': ADMINISTRATOR,
  'POST ~/charge-batch-previews': ADMINISTRATOR,
  'GET ~/charge-batches': ADMINISTRATOR,
  'POST ~/charge-batches': ADMINISTRATOR,
  'POST ~/charge-batches/:id/reversal': ADMINISTRATOR,
  'GET ~/recurring-charges': ADMINISTRATOR,
  'POST ~/recurring-charges': ADMINISTRATOR,
  'GET ~/recurring-charges/:id': ADMINISTRATOR,
  'PATCH ~/recurring-charges/:id': ADMINISTRATOR,
  'DELETE ~/recurring-charges/:id': ADMINISTRATOR,
  'GET ~/payment-reports': RESIDENTS,
  'POST ~/payment-reports': RESIDENTS,
  'GET ~/payment-reports/:id': RESIDENTS,
  'PATCH ~/payment-reports/:id': ADMINISTRATOR,
  'DELETE ~/payment-reports/:id': RESIDENTS,
};
