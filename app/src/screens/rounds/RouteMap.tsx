import type { CheckpointInput, Coordinates } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { MapPanel, type MapPin } from '@components/common';
import { useLocalization } from '@hooks/useLocalization';
import type { Tone } from '@theme/colors';

type RouteMapProps = {
  checkpoints: readonly CheckpointInput[];
  getTone?(checkpointIndex: number): Tone;
  otherPins?: readonly MapPin[];
  onPressCoordinates?(coordinates: Coordinates): void;
};

export function buildCheckpointPins({ checkpoints, getTone }: RouteMapProps): MapPin[] {
  return checkpoints.map(({ lat, lng, radiusM, usesQrLabel }, index) => ({
    id: `checkpoint-${index}`,
    lat,
    lng,
    radiusM: usesQrLabel ? undefined : radiusM,
    badge: String(index + 1),
    tone: getTone?.(index) ?? 'navy',
  }));
}

export function RouteMap(props: RouteMapProps): ReactElement {
  const { t } = useLocalization();
  return (
    <MapPanel
      height={220}
      pins={[...(props.otherPins ?? []), ...buildCheckpointPins(props)]}
      path={props.checkpoints}
      accessibilityLabel={t('rounds.map')}
      onPressCoordinates={props.onPressCoordinates}
    />
  );
}
