import type { ReactElement } from 'react';
import { Button } from '@components/buttons';
import { OptionRow, PickerField, SearchField } from '@components/inputs';
import { PagedList } from '@components/layouts';
import { BottomSheet } from '@components/modals';
import { useLocalization } from '@hooks/useLocalization';
import type { FieldBinding } from '@hooks/useSchemaForm';
import { useSearch } from '@hooks/useSearch';
import { useUnitOptions } from '@services/lookups.service';
import { toggleItem } from '@utils/toggleItem';
import { describeChargedUnits } from '../accountingAppearance';

/** Null selects every unit. */
type UnitsBinding = FieldBinding<string[] | null | undefined>;

function UnitsSheet({
  value,
  onChange,
  onClose,
}: UnitsBinding & { onClose(): void }): ReactElement {
  const { t } = useLocalization();
  const search = useSearch();
  const units = useUnitOptions({ query: { search: search.term } }, { keepPreviousData: true });

  function toggleUnit(unitId: string): void {
    const unitIds = toggleItem(value ?? [], unitId);
    onChange(unitIds.length > 0 ? unitIds : null);
  }

  return (
    <BottomSheet
      title={t('accounting.charges.units')}
      hasList
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <PagedList
        query={units}
        header={
          <>
            <SearchField search={search} />
            <OptionRow
              role="checkbox"
              title={t('accounting.allUnits')}
              isSelected={!value}
              onPress={() => onChange(null)}
            />
          </>
        }
        empty={{ icon: 'magnify', message: t('common.noMatches') }}
        renderItem={unit => (
          <OptionRow
            role="checkbox"
            title={unit.label}
            subtitle={unit.occupantNames.join(', ')}
            isSelected={value?.includes(unit.id) ?? false}
            onPress={() => toggleUnit(unit.id)}
          />
        )}
      />
    </BottomSheet>
  );
}

export function ChargedUnitsField(binding: UnitsBinding): ReactElement {
  const { t } = useLocalization();
  return (
    <PickerField
      label={t('accounting.charges.units')}
      icon="home-group"
      error={binding.error}
      selectedLabel={describeChargedUnits(binding.value, t)}
      renderSheet={closeSheet => <UnitsSheet {...binding} onClose={closeSheet} />}
    />
  );
}
