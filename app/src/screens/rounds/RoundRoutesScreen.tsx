import type { ReactElement } from 'react';
import { ListLayout } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { useRoundRoutes } from '@services/rounds.service';
import { RouteCard } from './RouteCard';

export function RoundRoutesScreen(): ReactElement {
  const { t } = useLocalization();
  const { navigate } = useAppNavigation();
  const routes = useRoundRoutes();

  return (
    <ListLayout
      title={t('rounds.supervision.manage')}
      query={routes}
      empty={{ icon: 'map-marker-path', message: t('rounds.editor.empty') }}
      createAction={{
        label: t('rounds.editor.newRoute'),
        onPress: () => navigate('RoundRouteForm'),
      }}
      renderItem={route => (
        <RouteCard
          route={route}
          onPress={() => navigate('RoundRouteDetail', { routeId: route.id })}
        />
      )}
    />
  );
}
