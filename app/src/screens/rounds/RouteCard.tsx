import { calculateDistanceMeters, type RoundRoute } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { ListCard } from '@components/common';
import { useLocalization } from '@hooks/useLocalization';
import type { Localization } from '@i18n/createLocalization';
import { joinDetails } from '@utils/text';

/** "5 checkpoints · 820 m", measured in straight lines. */
export function describeRoute(
  { checkpoints }: RoundRoute,
  { t, formatDistance }: Localization,
): string {
  const lengthM = checkpoints.reduce(
    (sum, checkpoint, index) =>
      sum + calculateDistanceMeters(checkpoints[index - 1] ?? checkpoint, checkpoint),
    0,
  );
  return joinDetails(
    t('rounds.checkpointCount', { count: checkpoints.length }),
    lengthM > 0 && formatDistance(lengthM),
  );
}

export function RouteCard({
  route,
  onPress,
}: {
  route: RoundRoute;
  onPress(): void;
}): ReactElement {
  const localization = useLocalization();
  return (
    <ListCard
      icon="map-marker-path"
      title={route.name}
      subtitle={describeRoute(route, localization)}
      onPress={onPress}
    />
  );
}
