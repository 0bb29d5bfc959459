import { ARREARS_AGES, formatAmount } from '@gatefold/contract';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '@apptypes/navigation';
import { AppText, ListCard } from '@components/common';
import { FilterOptionGroup } from '@components/inputs';
import { ListLayout } from '@components/layouts';
import { useAddUnitsAction } from '@hooks/useAddUnitsAction';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { useSearch } from '@hooks/useSearch';
import { useUnitBalances } from '@services/accounting.service';
import { joinDetails } from '@utils/text';
import { describeBalance, getBalanceTone } from '../accountingAppearance';
import { ReminderButton } from '../ReminderButton';

const ARREARS_FILTERS = ['any', ...ARREARS_AGES] as const;

export function UnitBalancesScreen({ route }: ScreenProps<'UnitBalances'>): ReactElement {
  const { t, formatDate, getLocalDate } = useLocalization();
  const { navigate } = useAppNavigation();
  const [arrears, setArrears] = useState(
    ARREARS_FILTERS.find(filter => filter === route.params?.arrears),
  );
  const addUnitsAction = useAddUnitsAction();
  const search = useSearch();
  const balances = useUnitBalances({ query: { arrears, search: search.term } });
  const options = [
    { value: undefined, label: t('common.all') },
    ...ARREARS_FILTERS.map(value => ({ value, label: t(`accounting.arrears.ages.${value}`) })),
  ];
  // Reminders go to the whole group, so the button is hidden while a search shows only part of it.
  const canRemind = arrears !== undefined && !search.term && Boolean(balances.data?.length);

  return (
    <ListLayout
      title={t('accounting.balances.title')}
      subtitle={arrears && t(`accounting.arrears.ages.${arrears}`)}
      query={balances}
      search={search}
      header={<FilterOptionGroup options={options} value={arrears} onChange={setArrears} />}
      empty={{
        icon: 'home-outline',
        message: t(arrears ? 'accounting.arrears.empty' : 'accounting.balances.empty'),
        action: arrears ? undefined : addUnitsAction,
      }}
      footer={canRemind && <ReminderButton arrears={arrears} />}
      getKey={unit => unit.unitId}
      renderItem={({ unitId, unitLabel, balance, oldestUnpaidDate, remindedAt }) => (
        <ListCard
          icon="home-outline"
          tone={getBalanceTone(balance)}
          title={unitLabel}
          subtitle={
            oldestUnpaidDate
              ? joinDetails(
                  t('accounting.arrears.since', { date: formatDate(oldestUnpaidDate) }),
                  remindedAt &&
                    t('accounting.reminders.lastSent', {
                      date: formatDate(getLocalDate(remindedAt)),
                    }),
                )
              : describeBalance(balance, 'other', t)
          }
          accessory={
            <AppText variant="rowTitle" tone={getBalanceTone(balance)}>
              {formatAmount(balance)}
            </AppText>
          }
          onPress={() => navigate('UnitLedger', { unitId })}
        />
      )}
    />
  );
}
