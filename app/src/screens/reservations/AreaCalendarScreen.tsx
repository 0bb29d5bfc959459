import { SECOND_MS, type Area, type AreaSlot, type RouteResult } from '@gatefold/contract';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '@apptypes/navigation';
import { Button } from '@components/buttons';
import { AppText, EmptyState, Notice, QueryStateView, SectionHeading } from '@components/common';
import { LoadedScreen, ScreenLayout } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useDisclosure } from '@hooks/useDisclosure';
import { useLocalization } from '@hooks/useLocalization';
import { usePermission } from '@hooks/useMembership';
import { useArea, useAreaSlots } from '@services/reservations.service';
import { convertToLocalDateTime, shiftDate } from '@utils/dates';
import { joinDetails } from '@utils/text';
import { DayPicker } from './DayPicker';
import { summarizeArea } from './reservationAppearance';
import { ReservationSheet } from './ReservationSheet';
import { SlotGrid } from './SlotGrid';
import { containsSlot, toggleSlot, type SlotRange } from './slotSelection';

const POLL_INTERVAL_MS = 15 * SECOND_MS;

/** After midnight, an area that is still open belongs to the previous date's calendar. */
function getCurrentCalendarDate({ openTime, closeTime }: Area, timeZone: string): string {
  const { date, time } = convertToLocalDateTime(Date.now(), timeZone);
  return closeTime <= openTime && time < closeTime ? shiftDate(date, -1) : date;
}

function AreaCalendar({ area }: { area: Area }): ReactElement {
  const { t, timeZone, formatDate, formatDateWeekday, formatTimeRange } = useLocalization();
  const { navigate } = useAppNavigation();
  const canBook = usePermission('reservations:write');
  const currentDate = getCurrentCalendarDate(area, timeZone);
  const [date, setDate] = useState(currentDate);
  const [range, setRange] = useState<SlotRange>();
  const sheet = useDisclosure();
  const calendar = useAreaSlots(
    { params: { id: area.id }, query: { date } },
    { refetchInterval: useIsFocused() ? POLL_INTERVAL_MS : undefined },
  );
  const slots = calendar.data?.items ?? [];
  const isRangeTaken = slots.some(slot => containsSlot(range, slot) && !slot.available);
  const selection = isRangeTaken ? undefined : range;
  const handleToggle = (slot: AreaSlot): void =>
    setRange(toggleSlot(slots, selection, slot, area.maxSlotsPerReservation));

  function selectDate(newDate: string): void {
    setDate(newDate);
    setRange(undefined);
  }

  function openReservation(reservationId: string): void {
    sheet.close();
    setRange(undefined);
    navigate('ReservationDetail', { reservationId });
  }

  function renderDay({ isClosed, closureReason }: RouteResult<'listAreaSlots'>): ReactElement {
    const visibleSlots = slots.filter(({ status }) => status !== 'past' && status !== 'closed');
    if (visibleSlots.length > 0) {
      const onToggle = canBook ? handleToggle : undefined;
      return <SlotGrid slots={visibleSlots} selection={selection} onToggle={onToggle} />;
    }
    return (
      <EmptyState
        icon="calendar-remove-outline"
        message={joinDetails(
          t(isClosed ? 'reservations.closedDay' : 'reservations.noSlotsLeft'),
          closureReason,
        )}
        action={{
          label: t('reservations.nextDay'),
          onPress: () => selectDate(date < currentDate ? currentDate : shiftDate(date, 1)),
        }}
      />
    );
  }

  const footer = (
    <>
      <AppText variant="strongCaption" tone={selection ? 'navy' : 'secondary'} align="center">
        {selection ? formatTimeRange(selection.start, selection.end) : t('reservations.selectHint')}
      </AppText>
      <Button label={t('reservations.continue')} isDisabled={!selection} onPress={sheet.open} />
    </>
  );

  return (
    <ScreenLayout
      title={area.name}
      subtitle={summarizeArea(area, t)}
      refetch={calendar.refetch}
      footer={canBook && footer}
    >
      <DayPicker value={date} minimumDate={currentDate} onChange={selectDate} />
      <SectionHeading title={`${formatDateWeekday(date)} ${formatDate(date)}`} />
      <QueryStateView query={calendar}>{renderDay}</QueryStateView>
      {area.description ? <Notice message={area.description} /> : null}
      {sheet.isOpen && range && (
        <ReservationSheet
          area={area}
          range={range}
          onCreated={openReservation}
          onClose={sheet.close}
        />
      )}
    </ScreenLayout>
  );
}

export function AreaCalendarScreen({ route }: ScreenProps<'AreaCalendar'>): ReactElement {
  const { t } = useLocalization();
  const query = useArea({ params: { id: route.params.areaId } });
  return (
    <LoadedScreen title={t('reservations.bookArea')} query={query}>
      {area => <AreaCalendar area={area} />}
    </LoadedScreen>
  );
}
