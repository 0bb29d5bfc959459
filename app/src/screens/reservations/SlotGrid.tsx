import type { AreaSlot } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@components/buttons';
import { AppText, Icon, Row } from '@components/common';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useHasLargeText } from '@hooks/useFontScale';
import { useIsWideLayout } from '@hooks/useIsWideLayout';
import { useLocalization } from '@hooks/useLocalization';
import type { IconName } from '@theme/icons';
import { radii, spacing } from '@theme/layout';
import { useTheme } from '@theme/useTheme';
import { containsSlot, type SlotRange } from './slotSelection';

const STATUS_ICONS: Record<AreaSlot['status'] | 'selected', IconName> = {
  free: 'circle-outline',
  selected: 'check-circle',
  own: 'account-check-outline',
  taken: 'lock-outline',
  past: 'history',
  closed: 'cancel',
};

type SlotGridProps = {
  slots: readonly AreaSlot[];
  selection: SlotRange | undefined;
  /** Absent for a role that cannot book. */
  onToggle?: (slot: AreaSlot) => void;
};

function SlotTile({
  slot,
  selection,
  onToggle,
}: Omit<SlotGridProps, 'slots'> & { slot: AreaSlot }): ReactElement {
  const { t, formatTime } = useLocalization();
  const { navigate } = useAppNavigation();
  const { colors, tones } = useTheme();
  const { reservationId, available } = slot;
  const status = available && containsSlot(selection, slot) ? 'selected' : slot.status;
  const unavailableColors = { backgroundColor: tones.navy.tint, statusColor: colors.text };
  const { backgroundColor, statusColor } = {
    free: { backgroundColor: colors.surface, statusColor: tones.green.text },
    selected: { backgroundColor: tones.navy.solid, statusColor: tones.navy.onSolid },
    own: { backgroundColor: tones.gold.tint, statusColor: tones.gold.text },
    taken: unavailableColors,
    past: unavailableColors,
    closed: unavailableColors,
  }[status];
  const timeRange = `${formatTime(slot.start)}–${formatTime(slot.end)}`;
  const statusLabel = t(`reservations.slotStatuses.${status}`);

  return (
    <Touchable
      role={reservationId ? 'button' : 'checkbox'}
      aria-checked={reservationId ? undefined : status === 'selected'}
      aria-label={`${timeRange}, ${statusLabel}`}
      disabled={!reservationId && !(available && onToggle)}
      onPress={() =>
        reservationId ? navigate('ReservationDetail', { reservationId }) : onToggle?.(slot)
      }
      style={[styles.tile, { backgroundColor, borderColor: colors.inputBorder }]}
    >
      <AppText variant="rowTitle" color={status === 'selected' ? statusColor : undefined}>
        {timeRange}
      </AppText>
      <Row gap={4}>
        <Icon name={STATUS_ICONS[status]} size={14} color={statusColor} />
        <AppText variant="caption" color={statusColor}>
          {statusLabel}
        </AppText>
      </Row>
    </Touchable>
  );
}

export function SlotGrid({ slots, ...tile }: SlotGridProps): ReactElement {
  const columnCount = (useIsWideLayout() ? 4 : 2) / (useHasLargeText() ? 2 : 1);
  return (
    <View style={styles.grid}>
      {slots.map(slot => (
        <View key={slot.start} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          <SlotTile slot={slot} {...tile} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.small / 2 },
  cell: { padding: spacing.small / 2 },
  tile: {
    flexGrow: 1,
    gap: 2,
    paddingVertical: 9,
    paddingHorizontal: spacing.gap,
    borderWidth: 1,
    borderRadius: radii.button,
  },
});
