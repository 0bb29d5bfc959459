import { calculateDistanceMeters, SECOND_MS, type SosAlert } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { AppText, Column, MapPanel, Notice, type MapPin } from '@components/common';
import { useCurrentTime } from '@hooks/useCurrentTime';
import { useLocalization } from '@hooks/useLocalization';
import { useLocationOptions } from '@services/lookups.service';
import { describePosition } from './sosAppearance';

/** A more distant location would zoom the map out too far. */
const LANDMARK_RANGE_M = 1000;
const LANDMARK_LIMIT = 2;

/** Separate from the map, which must not render again every second. */
function PositionCaption({ alert }: { alert: SosAlert }): ReactElement {
  const caption = describePosition(alert, useLocalization(), useCurrentTime(SECOND_MS));
  return (
    <AppText variant="caption" tone="secondary">
      {caption}
    </AppText>
  );
}

/** The sender's position with its accuracy, beside the organization's nearest locations. */
export function SosAlertMap({ alert, height }: { alert: SosAlert; height: number }): ReactElement {
  const { t } = useLocalization();
  const { id, lat, lng, accuracyM } = alert;
  const { data: locations = [] } = useLocationOptions({ query: { limit: 200 } });
  if (lat === null || lng === null)
    return (
      <Notice tone="gold" icon="map-marker-off-outline" message={t('sos.position.unavailable')} />
    );

  const landmarks = locations
    .map(location => ({ location, distanceM: calculateDistanceMeters(location, { lat, lng }) }))
    .filter(({ distanceM }) => distanceM <= LANDMARK_RANGE_M)
    .sort((first, second) => first.distanceM - second.distanceM)
    .slice(0, LANDMARK_LIMIT)
    .map(({ location: { radiusM, name, ...pin } }): MapPin => ({
      ...pin,
      label: name,
      tone: 'navy',
    }));

  return (
    <Column gap={6}>
      <MapPanel
        height={height}
        accessibilityLabel={t('sos.position.map')}
        pins={[...landmarks, { id, lat, lng, radiusM: accuracyM ?? undefined, tone: 'red' }]}
      />
      <PositionCaption alert={alert} />
    </Column>
  );
}
