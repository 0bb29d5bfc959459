import type { Incident } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { ListCard, MapPanel } from '@components/common';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { useMembership, usePermission } from '@hooks/useMembership';
import { moduleIcons } from '@theme/icons';

/** The SOS alert or round that an incident was opened from, and its position. */
export function IncidentSource({ incident }: { incident: Incident }): ReactElement {
  const { id, sosAlertId, roundRunId, checkpointIndex, lat, lng } = incident;
  const { t } = useLocalization();
  const { navigate } = useAppNavigation();
  const isReporter = useMembership().id === incident.reporterId;
  const canOpenAlert = usePermission('sos:read') || isReporter;
  const canOpenRun = usePermission(isReporter ? 'rounds:read' : 'rounds:admin');

  return (
    <>
      {sosAlertId ? (
        <ListCard
          icon={moduleIcons.sos}
          tone="red"
          title={t('incidents.fromSosAlert')}
          onPress={canOpenAlert ? () => navigate('SosAlertDetail', { sosAlertId }) : undefined}
        />
      ) : null}
      {roundRunId ? (
        <ListCard
          icon={moduleIcons.rounds}
          title={t('incidents.fromRound')}
          subtitle={
            checkpointIndex === null
              ? null
              : t('incidents.checkpoint', { number: checkpointIndex + 1 })
          }
          onPress={canOpenRun ? () => navigate('RoundRunDetail', { runId: roundRunId }) : undefined}
        />
      ) : null}
      {lat !== null && lng !== null && (
        <MapPanel pins={[{ id, lat, lng, tone: 'red' }]} accessibilityLabel={t('incidents.map')} />
      )}
    </>
  );
}
