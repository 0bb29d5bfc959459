import type { ReactElement } from 'react';
import { MenuGroup } from '@components/common';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { useMembership, usePermission } from '@hooks/useMembership';

const MENU_ITEMS = [
  { screen: 'UnitBalances', icon: 'home-search-outline', titleKey: 'accounting.balances.title' },
  {
    screen: 'PaymentReports',
    icon: 'receipt-text-clock-outline',
    titleKey: 'accounting.reports.title',
  },
  { screen: 'ChargeBatches', icon: 'home-group', titleKey: 'accounting.charges.title' },
  { screen: 'RecurringCharges', icon: 'calendar-sync-outline', titleKey: 'accounting.dues.title' },
  { screen: 'OwnAccount', icon: 'wallet-outline', titleKey: 'accounting.overview.ownAccount' },
] as const;

export function OverviewMenu(): ReactElement {
  const { t } = useLocalization();
  const { navigate } = useAppNavigation();
  const hasUnits = useMembership().units.length > 0;
  const canSchedule = usePermission('accounting:admin');
  const items = MENU_ITEMS.filter(
    ({ screen }) =>
      (screen !== 'RecurringCharges' || canSchedule) && (screen !== 'OwnAccount' || hasUnits),
  );

  return (
    <MenuGroup
      rows={items.map(({ screen, icon, titleKey }) => ({
        icon,
        title: t(titleKey),
        onPress: () => navigate(screen),
      }))}
    />
  );
}
