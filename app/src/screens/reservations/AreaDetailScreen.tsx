import { MINUTE_MS, type Area } from '@gatefold/contract';
import type { ReactElement } from 'react';
import type { ScreenProps } from '@apptypes/navigation';
import { ActionButton, Button } from '@components/buttons';
import { FactList, Notice, SummaryPanel } from '@components/common';
import { DetailLayout } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { useArea, useUpdateArea } from '@services/reservations.service';
import { formatWeekdays } from '@utils/formatWeekdays';
import { AreaClosures } from './AreaClosures';
import { summarizeArea } from './reservationAppearance';

function AreaSummary({ area }: { area: Area }): ReactElement {
  const localization = useLocalization();
  const { t, formatDuration } = localization;
  const { weekdays, slotMinutes, maxSlotsPerReservation, needsApproval } = area;
  const longestDuration = maxSlotsPerReservation
    ? formatDuration(maxSlotsPerReservation * slotMinutes * MINUTE_MS)
    : t('reservations.noLimit');

  return (
    <>
      <SummaryPanel
        label={t(needsApproval ? 'reservations.needsApproval' : 'reservations.needsNoApproval')}
        title={area.name}
        subtitle={summarizeArea(area, t)}
        status={area.isArchived ? { label: t('reservations.archived'), tone: 'navy' } : undefined}
      />
      <FactList
        facts={[
          { label: t('reservations.openDays'), value: formatWeekdays(weekdays, localization) },
          { label: t('reservations.slotLength'), value: formatDuration(slotMinutes * MINUTE_MS) },
          { label: t('reservations.longestReservation'), value: longestDuration },
          { label: t('reservations.quota'), value: String(area.maxActivePerUnit) },
        ]}
      />
      {area.description ? <Notice message={area.description} /> : null}
    </>
  );
}

export function AreaDetailScreen({ route }: ScreenProps<'AreaDetail'>): ReactElement {
  const { t } = useLocalization();
  const { navigate } = useAppNavigation();
  const { areaId } = route.params;
  const query = useArea({ params: { id: areaId } });
  const updateArea = useUpdateArea();
  const setArchived = (isArchived: boolean): Promise<unknown> =>
    updateArea({ params: { id: areaId }, body: { isArchived, cancelsReservations: true } });

  return (
    <DetailLayout
      title={t('reservations.area')}
      subtitle={query.data?.name}
      headerActions={[
        {
          icon: 'pencil-outline',
          label: t('reservations.editArea'),
          onPress: () => navigate('AreaEdit', { areaId }),
        },
      ]}
      query={query}
      renderFooter={area =>
        area.isArchived ? (
          <ActionButton
            label={t('reservations.restoreArea')}
            successMessage={t('common.saved')}
            onPress={() => setArchived(false)}
          />
        ) : (
          <Button
            icon="calendar-clock"
            label={t('reservations.openCalendar')}
            onPress={() => navigate('AreaCalendar', { areaId })}
          />
        )
      }
    >
      {area => (
        <>
          <AreaSummary area={area} />
          {!area.isArchived && (
            <>
              <AreaClosures areaId={areaId} closures={area.closures} />
              <ActionButton
                variant="redText"
                label={t('reservations.archiveArea')}
                successMessage={t('common.saved')}
                confirmation={{
                  title: t('reservations.archiveTitle', { name: area.name }),
                  message: t('reservations.archiveMessage'),
                }}
                onPress={() => setArchived(true)}
              />
            </>
          )}
        </>
      )}
    </DetailLayout>
  );
}
