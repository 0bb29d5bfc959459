import type { UnitRecord } from '@gatefold/contract';
import { useState, type ReactElement } from 'react';
import { Button } from '@components/buttons';
import { EqualColumns, FigureCard, ListCard } from '@components/common';
import { ListLayout } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useDisclosure } from '@hooks/useDisclosure';
import { useLocalization } from '@hooks/useLocalization';
import { useMembership, usePermission } from '@hooks/useMembership';
import { useSearch } from '@hooks/useSearch';
import type { Translate } from '@i18n/types';
import { useUnits, useUnitTotals } from '@services/organization.service';
import { joinDetails } from '@utils/text';
import { ArchiveFilter } from './ArchiveControls';
import { UnitRangeSheet, UnitSheet } from './UnitSheets';

function describeMembers({ memberCount, firstMemberName: name }: UnitRecord, t: Translate): string {
  if (memberCount === 0) return t('organization.units.vacant');
  if (!name) return t('organization.memberCount', { count: memberCount });
  return memberCount === 1
    ? name
    : t('organization.units.others', { name, otherCount: memberCount - 1 });
}

function UnitTotals(): ReactElement | null {
  const { t } = useLocalization();
  const totals = useUnitTotals().data;
  if (!totals?.unitCount) return null;
  return (
    <FigureCard
      figures={[
        { label: t('organization.units.title'), value: totals.unitCount },
        { label: t('organization.units.vacant'), value: totals.vacantCount },
        ...(totals.shareTotal
          ? [{ label: t('organization.units.shareTotal'), value: totals.shareTotal }]
          : []),
      ]}
    />
  );
}

export function UnitsScreen(): ReactElement {
  const { t } = useLocalization();
  const { navigate } = useAppNavigation();
  const unitSheet = useDisclosure();
  const rangeSheet = useDisclosure();
  const canEdit = usePermission('organization:write');
  const [isArchived, setIsArchived] = useState(false);
  const search = useSearch();
  const units = useUnits(
    { query: { isArchived, search: search.term } },
    { keepPreviousData: true },
  );

  return (
    <>
      <ListLayout
        title={t('organization.units.title')}
        subtitle={useMembership().organization.name}
        query={units}
        search={search}
        header={
          <>
            <UnitTotals />
            <ArchiveFilter value={isArchived} onChange={setIsArchived} />
          </>
        }
        empty={{
          icon: 'home-group',
          message: t(isArchived ? 'organization.archive.empty' : 'organization.units.empty'),
        }}
        footer={
          canEdit && (
            <EqualColumns>
              <Button
                variant="outline"
                label={t('organization.units.addRange')}
                onPress={rangeSheet.open}
              />
              <Button label={t('organization.units.addOne')} onPress={unitSheet.open} />
            </EqualColumns>
          )
        }
        renderItem={unit => (
          <ListCard
            icon={unit.memberCount > 0 ? 'home-account' : 'home-outline'}
            tone={unit.memberCount > 0 ? 'navy' : 'gold'}
            title={unit.label}
            subtitle={joinDetails(
              describeMembers(unit, t),
              unit.ownershipShare &&
                t('organization.units.shareValue', { share: unit.ownershipShare }),
            )}
            onPress={() => navigate('UnitDetail', { unitId: unit.id })}
          />
        )}
      />
      {unitSheet.isOpen && <UnitSheet onClose={unitSheet.close} />}
      {rangeSheet.isOpen && <UnitRangeSheet onClose={rangeSheet.close} />}
    </>
  );
}
