import { useState, type ReactElement } from 'react';
import { EmptyState } from '@components/common';
import { FilterOptionGroup } from '@components/inputs';
import { ScreenLayout } from '@components/layouts';
import { useLocalization } from '@hooks/useLocalization';
import { useMembership } from '@hooks/useMembership';
import { UnitLedgerView } from './UnitLedgerScreen';

export function OwnAccountScreen(): ReactElement {
  const { t } = useLocalization();
  const { units } = useMembership();
  const [selectedUnitId, setSelectedUnitId] = useState<string>();
  const unit = units.find(({ unitId }) => unitId === selectedUnitId) ?? units[0];

  if (!unit) {
    return (
      <ScreenLayout title={t('home.modules.accounting')}>
        <EmptyState icon="wallet-outline" message={t('accounting.ledger.noUnit')} />
      </ScreenLayout>
    );
  }
  return (
    <UnitLedgerView
      unitId={unit.unitId}
      unitSwitch={
        units.length > 1 && (
          <FilterOptionGroup
            label={t('common.unit')}
            options={units.map(({ unitId, label }) => ({
              value: unitId,
              label,
              icon: 'home-outline',
            }))}
            value={unit.unitId}
            onChange={setSelectedUnitId}
          />
        )
      }
    />
  );
}
