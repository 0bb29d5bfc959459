import type { ReactElement } from 'react';
import { ListCard } from '@components/common';
import { ListLayout } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { usePermission } from '@hooks/useMembership';
import { useIntegrations } from '@services/integrations.service';
import { moduleIcons } from '@theme/icons';
import { joinDetails } from '@utils/text';
import { describeIntegrationStatus, describeIntegrationType } from './integrationAppearance';

export function IntegrationsScreen(): ReactElement {
  const { t, formatRelativeTime } = useLocalization();
  const { navigate } = useAppNavigation();
  const canRegister = usePermission('integrations:write');
  const integrations = useIntegrations();

  return (
    <ListLayout
      title={t('home.modules.integrations')}
      subtitle={t('integrations.subtitle')}
      query={integrations}
      empty={{ icon: moduleIcons.integrations, message: t('integrations.empty') }}
      createAction={
        canRegister && {
          label: t('integrations.newIntegration'),
          onPress: () => navigate('IntegrationForm'),
        }
      }
      renderItem={integration => {
        const { id, name, type, accessPointName, lastSeenAt } = integration;
        const { label, icon } = describeIntegrationType(type, t);
        return (
          <ListCard
            icon={icon}
            title={name}
            subtitle={joinDetails(
              accessPointName ?? label,
              lastSeenAt && formatRelativeTime(lastSeenAt),
            )}
            status={describeIntegrationStatus(integration, t)}
            onPress={() => navigate('IntegrationDetail', { integrationId: id })}
          />
        );
      }}
    />
  );
}
