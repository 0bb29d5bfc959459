import { incidentResolutionSchema } from '@gatefold/contract';
import type { ReactElement } from 'react';
import type { ScreenProps } from '@apptypes/navigation';
import { Notice, SummaryPanel } from '@components/common';
import { DetailLayout } from '@components/layouts';
import { ReportDescription, ReportTimeline, TimelineNoteButton } from '@components/timeline';
import { useLocalization } from '@hooks/useLocalization';
import { usePermission } from '@hooks/useMembership';
import {
  useCreateIncidentComment,
  useIncident,
  useUpdateIncident,
} from '@services/incidents.service';
import { joinDetails } from '@utils/text';
import { describeIncidentChange, describeIncidentStatus } from './incidentAppearance';
import { IncidentSource } from './IncidentSource';

export function IncidentDetailScreen({ route }: ScreenProps<'IncidentDetail'>): ReactElement {
  const { t, formatDateTime } = useLocalization();
  const params = { id: route.params.incidentId };
  const updateIncident = useUpdateIncident();
  const createComment = useCreateIncidentComment();
  const canComment = usePermission('incidents:write');
  const canClose = usePermission('incidents:admin');

  return (
    <DetailLayout
      title={t('incidents.incident')}
      query={useIncident({ params })}
      renderFooter={({ status }) =>
        canClose &&
        status === 'open' && (
          <TimelineNoteButton
            icon="check"
            label={t('incidents.close')}
            schema={incidentResolutionSchema}
            commentLabel={t('incidents.resolution')}
            onSubmit={note => updateIncident({ params, body: { ...note, status: 'closed' } })}
          />
        )
      }
    >
      {incident => (
        <>
          <SummaryPanel
            label={`${t('incidents.severity')}: ${t(`incidents.severities.${incident.severity}`)}`}
            title={t(`incidents.categories.${incident.category}`)}
            subtitle={joinDetails(incident.locationName, formatDateTime(incident.createdAt))}
            status={describeIncidentStatus(incident, t)}
          />
          {incident.resolution ? <Notice tone="green" message={incident.resolution} /> : null}
          <ReportDescription report={incident} />
          <IncidentSource incident={incident} />
          <ReportTimeline
            report={incident}
            describeStatusChange={entry => describeIncidentChange(entry, t)}
            canComment={canComment}
            onComment={body => createComment({ params, body })}
          />
          {canClose && incident.status === 'closed' && (
            <TimelineNoteButton
              variant="outline"
              icon="restore"
              label={t('incidents.reopen')}
              onSubmit={note => updateIncident({ params, body: { ...note, status: 'open' } })}
            />
          )}
        </>
      )}
    </DetailLayout>
  );
}
