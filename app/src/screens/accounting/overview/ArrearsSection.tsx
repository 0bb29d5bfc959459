import { formatAmount, type ArrearsAge, type LedgerSummary } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { AppText, MenuGroup, SectionHeading } from '@components/common';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import type { Tone } from '@theme/colors';

const AGE_TONES: Record<ArrearsAge, Tone> = {
  up_to_30: 'navy',
  up_to_60: 'gold',
  up_to_90: 'gold',
  over_90: 'red',
};

export function ArrearsSection({ arrears }: Pick<LedgerSummary, 'arrears'>): ReactElement {
  const { t } = useLocalization();
  const { navigate } = useAppNavigation();
  return (
    <>
      <SectionHeading
        title={t('accounting.arrears.title')}
        action={{
          label: t('common.seeAll'),
          onPress: () => navigate('UnitBalances', { arrears: 'any' }),
        }}
      />
      <MenuGroup
        rows={arrears.map(({ age, unitCount, owed }) => ({
          icon: age === 'up_to_30' ? 'clock-outline' : 'clock-alert-outline',
          tone: AGE_TONES[age],
          title: t(`accounting.arrears.ages.${age}`),
          subtitle: t('accounting.unitCount', { count: unitCount }),
          accessory: <AppText variant="rowTitle">{formatAmount(owed)}</AppText>,
          trailing: null,
          onPress: () => navigate('UnitBalances', { arrears: age }),
        }))}
      />
    </>
  );
}
