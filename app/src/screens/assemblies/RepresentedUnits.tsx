import type { Assembly, RepresentedUnit } from '@gatefold/contract';
import { useState, type ReactElement } from 'react';
import { ActionButton, type ButtonProps } from '@components/buttons';
import { ListCard, Notice, SectionHeading } from '@components/common';
import { useAction } from '@hooks/useAction';
import { useLocalization } from '@hooks/useLocalization';
import { useSetAssemblyAttendance } from '@services/assemblies.service';
import { ProxySheet } from './ProxySheet';

export function AttendanceButton({
  assembly,
  variant,
}: {
  assembly: Assembly;
  variant: ButtonProps['variant'];
}): ReactElement {
  const { t } = useLocalization();
  const setAttendance = useSetAssemblyAttendance();
  return (
    <ActionButton
      variant={variant}
      icon="check"
      label={t('assemblies.attendance.confirm')}
      successMessage={t('assemblies.attendance.confirmed')}
      onPress={() => setAttendance({ params: { id: assembly.id }, body: { isAttending: true } })}
    />
  );
}

/** The member's attendance, and the proxies that they have given or hold. */
export function RepresentedUnits({ assembly }: { assembly: Assembly }): ReactElement {
  const { t } = useLocalization();
  const attendance = useAction(useSetAssemblyAttendance());
  const [selectedUnit, setSelectedUnit] = useState<RepresentedUnit>();

  function describeProxy({ capacity, proxyName }: RepresentedUnit): string {
    if (capacity === 'proxy') return t('assemblies.proxy.held');
    return proxyName
      ? t('assemblies.proxy.given', { name: proxyName })
      : t('assemblies.proxy.offer');
  }

  return (
    <>
      <SectionHeading title={t('assemblies.representedUnits')} />
      {assembly.isAttending && (
        <Notice
          tone="green"
          message={t('assemblies.attendance.attending')}
          action={{
            label: t('assemblies.attendance.withdraw'),
            onPress: () =>
              void attendance.run({ params: { id: assembly.id }, body: { isAttending: false } }),
          }}
        />
      )}
      {assembly.representedUnits.map(unit => (
        <ListCard
          key={unit.unitId}
          icon={unit.proxyName ? 'account-switch-outline' : 'home-outline'}
          title={unit.label}
          subtitle={describeProxy(unit)}
          onPress={unit.capacity === 'owner' ? () => setSelectedUnit(unit) : undefined}
        />
      ))}
      {selectedUnit && (
        <ProxySheet
          assemblyId={assembly.id}
          unit={selectedUnit}
          onClose={() => setSelectedUnit(undefined)}
        />
      )}
    </>
  );
}
