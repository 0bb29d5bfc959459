import {
  generateApiKey,
  isPermissionGranted,
  type Integration,
  type IntegrationEvent,
} from '@gatefold/contract';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '@apptypes/navigation';
import { ActionButton } from '@components/buttons';
import {
  AppText,
  Card,
  EqualColumns,
  FactList,
  SectionHeading,
  SummaryPanel,
} from '@components/common';
import { ListLayout, LoadedScreen } from '@components/layouts';
import { BottomSheet } from '@components/modals';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { getMemberAccess, useMembership, usePermission } from '@hooks/useMembership';
import type { ListQuery } from '@services/api.hooks';
import {
  useIntegration,
  useIntegrationEvents,
  useRotateIntegrationKey,
  useUpdateIntegration,
} from '@services/integrations.service';
import { useRuntime } from '@services/RuntimeContext';
import { ApiKeySheet } from './ApiKeySheet';
import { describeIntegrationStatus, describeIntegrationType } from './integrationAppearance';
import { IntegrationEventCard } from './IntegrationEventCard';

function KeyActions({
  integration: { id, name, accessPointId },
}: {
  integration: Integration;
}): ReactElement {
  const { t } = useLocalization();
  const { randomSource } = useRuntime().device;
  const { permissions } = getMemberAccess(useMembership());
  const canRotate = !accessPointId || isPermissionGranted(permissions, 'access:admin');
  const rotateKey = useRotateIntegrationKey();
  const updateIntegration = useUpdateIntegration();
  const [newApiKey, setNewApiKey] = useState<string>();

  async function handleRotation(): Promise<void> {
    const { apiKey } = await rotateKey({
      params: { id },
      body: { apiKey: generateApiKey(randomSource.getRandomBytes) },
    });
    setNewApiKey(apiKey);
  }

  return (
    <>
      <EqualColumns>
        {canRotate && (
          <ActionButton
            variant="outline"
            isCompact
            label={t('integrations.rotate')}
            confirmation={{
              title: t('integrations.rotateTitle'),
              message: t('integrations.rotateMessage', { name }),
            }}
            onPress={handleRotation}
          />
        )}
        <ActionButton
          variant="redText"
          label={t('integrations.revoke')}
          successMessage={t('integrations.revoked')}
          confirmation={{
            title: t('integrations.revokeTitle'),
            message: t('integrations.revokeMessage', { name }),
          }}
          onPress={() => updateIntegration({ params: { id }, body: { status: 'revoked' } })}
        />
      </EqualColumns>
      {newApiKey ? (
        <ApiKeySheet apiKey={newApiKey} onClose={() => setNewApiKey(undefined)} />
      ) : null}
    </>
  );
}

type IntegrationDetailProps = { integration: Integration; events: ListQuery<IntegrationEvent> };

function IntegrationDetail({ integration, events }: IntegrationDetailProps): ReactElement {
  const { t, formatDateTime } = useLocalization();
  const { navigate } = useAppNavigation();
  const { id, name, type, status, accessPointName, lastSeenAt, createdAt } = integration;
  const canEdit = usePermission('integrations:admin') && status === 'active';
  const [openedEvent, setOpenedEvent] = useState<IntegrationEvent>();

  return (
    <>
      <ListLayout
        title={t('integrations.integration')}
        headerActions={[
          canEdit && {
            icon: 'pencil-outline',
            label: t('common.edit'),
            onPress: () => navigate('IntegrationEdit', { integrationId: id }),
          },
        ]}
        query={events}
        header={
          <>
            <SummaryPanel
              label={describeIntegrationType(type, t).label}
              title={name}
              status={describeIntegrationStatus(integration, t)}
            />
            <FactList
              facts={[
                { label: t('access.accessPoint'), value: accessPointName ?? t('common.none') },
                {
                  label: t('integrations.lastSeen'),
                  value: lastSeenAt ? formatDateTime(lastSeenAt) : t('integrations.never'),
                },
                { label: t('integrations.registeredAt'), value: formatDateTime(createdAt) },
              ]}
            />
            {canEdit && <KeyActions integration={integration} />}
            <SectionHeading title={t('integrations.eventLog')} />
          </>
        }
        empty={{ icon: 'history', message: t('integrations.emptyLog') }}
        renderItem={event => (
          <IntegrationEventCard event={event} onPress={() => setOpenedEvent(event)} />
        )}
      />
      {openedEvent && (
        <BottomSheet
          title={formatDateTime(openedEvent.at)}
          onClose={() => setOpenedEvent(undefined)}
        >
          <Card>
            <AppText selectable>{JSON.stringify(openedEvent.payload, null, 4)}</AppText>
          </Card>
        </BottomSheet>
      )}
    </>
  );
}

export function IntegrationDetailScreen({ route }: ScreenProps<'IntegrationDetail'>): ReactElement {
  const { t } = useLocalization();
  const params = { id: route.params.integrationId };
  const query = useIntegration({ params });
  const events = useIntegrationEvents({ params });
  return (
    <LoadedScreen title={t('integrations.integration')} query={query}>
      {integration => <IntegrationDetail integration={integration} events={events} />}
    </LoadedScreen>
  );
}
