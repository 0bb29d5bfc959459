import type { ReactElement } from 'react';
import { usePermission } from '@hooks/useMembership';
import { OwnAccountScreen } from './ledger/OwnAccountScreen';
import { OverviewScreen } from './overview/OverviewScreen';

export function AccountsScreen(): ReactElement {
  return usePermission('accounting:write') ? <OverviewScreen /> : <OwnAccountScreen />;
}
