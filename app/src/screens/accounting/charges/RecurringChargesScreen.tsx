import type { ReactElement } from 'react';
import { ListCard } from '@components/common';
import { ListLayout } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { useRecurringCharges } from '@services/accounting.service';
import { joinDetails } from '@utils/text';
import { describeAllocation, describeRecurringChargeStatus } from '../accountingAppearance';

export function RecurringChargesScreen(): ReactElement {
  const { t, formatDate } = useLocalization();
  const { navigate } = useAppNavigation();
  const charges = useRecurringCharges();

  return (
    <ListLayout
      title={t('accounting.dues.title')}
      query={charges}
      empty={{ icon: 'calendar-sync-outline', message: t('accounting.dues.empty') }}
      createAction={{
        label: t('accounting.dues.create'),
        onPress: () => navigate('RecurringChargeForm'),
      }}
      renderItem={charge => (
        <ListCard
          icon="calendar-sync-outline"
          title={charge.description}
          subtitle={joinDetails(
            describeAllocation(charge, t),
            charge.status === 'active' &&
              t('accounting.dues.nextOn', { date: formatDate(charge.nextDate) }),
          )}
          status={describeRecurringChargeStatus(charge, t)}
          edgeTone={charge.status === 'blocked' ? 'red' : undefined}
          onPress={() => navigate('RecurringChargeDetail', { chargeId: charge.id })}
        />
      )}
    />
  );
}
