import type { AssemblyUnit } from '@gatefold/contract';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '@apptypes/navigation';
import { ListCard } from '@components/common';
import { FilterOptionGroup, OptionRow } from '@components/inputs';
import { ListLayout } from '@components/layouts';
import { useAction } from '@hooks/useAction';
import { useLocalization } from '@hooks/useLocalization';
import { usePermission } from '@hooks/useMembership';
import { useSearch } from '@hooks/useSearch';
import { useAssembly, useAssemblyUnits, useSetUnitPresence } from '@services/assemblies.service';
import { describeQuorum, describeRepresentative } from './assemblyAppearance';

type AttendanceRowProps = { assemblyId: string; unit: AssemblyUnit; canMark: boolean };

function AttendanceRow({ assemblyId, unit, canMark }: AttendanceRowProps): ReactElement {
  const { t } = useLocalization();
  const marking = useAction(useSetUnitPresence());
  const isPresent = unit.presence !== 'absent';
  const row = {
    icon: isPresent ? 'home-account' : 'home-outline',
    tone: isPresent ? 'green' : 'navy',
    title: unit.label,
    subtitle: describeRepresentative(unit, t),
  } as const;
  if (!canMark) return <ListCard {...row} />;
  return (
    <OptionRow
      {...row}
      role="checkbox"
      isSelected={isPresent}
      isDisabled={marking.isPending}
      onPress={() =>
        void marking.run({
          params: { id: assemblyId, unitId: unit.unitId },
          body: { isPresent: !isPresent },
        })
      }
    />
  );
}

export function AssemblyAttendanceScreen({
  route,
}: ScreenProps<'AssemblyAttendance'>): ReactElement {
  const { t } = useLocalization();
  const params = { id: route.params.assemblyId };
  const assembly = useAssembly({ params }).data;
  const canMark =
    usePermission('assemblies:admin') && assembly !== undefined && assembly.status !== 'closed';
  const [isPresent, setIsPresent] = useState<boolean>();
  const search = useSearch();
  const filterOptions = [
    { value: undefined, label: t('common.all') },
    { value: true, label: t('assemblies.attendance.present') },
    { value: false, label: t('assemblies.attendance.absent') },
  ];

  return (
    <ListLayout
      title={t('assemblies.attendance.title')}
      subtitle={assembly && describeQuorum(assembly, t)}
      query={useAssemblyUnits({ params, query: { isPresent, search: search.term } })}
      search={search}
      header={
        <FilterOptionGroup options={filterOptions} value={isPresent} onChange={setIsPresent} />
      }
      empty={{ icon: 'account-group-outline', message: t('assemblies.attendance.empty') }}
      getKey={unit => unit.unitId}
      // The list recycles rows, and a pending request belongs to one unit.
      renderItem={unit => (
        <AttendanceRow key={unit.unitId} assemblyId={params.id} unit={unit} canMark={canMark} />
      )}
    />
  );
}
