import type { IncidentRecord, NotificationType } from '@gatefold/contract';
import type { MemberContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { ApiError, requireFound } from '../../http/ApiError';
import { publishChange } from '../../realtime/publish';
import { recordAuditEvent } from '../audit/audit.service';
import { requireLocation } from '../organization/locations.service';
import { attachPhotos } from '../photos/photos.service';
import { canReadModuleRecord } from '../recordAccess';
import type { RequestBody, ResponseBody } from '../serverModule';
import { findReadableAlert } from '../sos/sosAlerts.repository';
import { listTimelineEntries } from '../timeline/timeline.repository';
import {
  appendMemberEntry,
  isRepeatedChange,
  listManagerIds,
  notifyReportMembers,
} from '../timeline/timeline.service';
import type { TimelineKey } from '../timeline/timeline.tables';
import {
  findIncident,
  insertIncident,
  lockReadableIncident,
  updateIncidentRow,
  type IncidentRow,
} from './incidents.repository';

type IncidentDetail = ResponseBody<'getIncident'>;

function getIncidentKey(recordId: string): TimelineKey {
  return { module: 'incidents', recordId };
}

/** Notifies the reporter and the supervisors, and refreshes their open screens. */
async function notifyIncidentParticipants(
  context: MemberContext,
  type: Extract<NotificationType, `incidents.${string}`>,
  incident: Omit<IncidentRow, 'organizationId'>,
): Promise<void> {
  const memberIds = [incident.reporterId, ...(await listManagerIds(context, 'incidents'))];
  await notifyReportMembers(context, 'incidents', type, incident, memberIds);
  publishChange(context, { memberIds }, 'incidents');
}

export async function getIncidentDetail(
  context: MemberContext,
  id: string,
): Promise<IncidentDetail> {
  const incident = requireFound(await findIncident(context, id), 'incident');
  const timeline = await listTimelineEntries(context, getIncidentKey(id));
  const lastChange = timeline.filter(entry => entry.status).at(-1);
  return {
    ...incident,
    timeline,
    resolution: lastChange?.status === 'closed' ? lastChange.comment : null,
  };
}

async function requireReadableRun(context: MemberContext, roundRunId: string): Promise<void> {
  if (!(await canReadModuleRecord(context, 'rounds', roundRunId)))
    throw new ApiError('not_found', `roundRunId (${roundRunId}) was not found`);
}

/** A sender knows their alert by the id of any of its triggers. */
async function resolveReadableAlertId(context: MemberContext, sosAlertId: string): Promise<string> {
  return requireFound(await findReadableAlert(context, sosAlertId), `sosAlertId (${sosAlertId})`)
    .id;
}

export function createIncident(
  context: MemberContext,
  id: string,
  { photoIds, ...body }: RequestBody<'createIncident'>,
): Promise<IncidentRecord> {
  return runInTransaction(context, async context => {
    const now = context.clock.now();
    if (body.roundRunId) await requireReadableRun(context, body.roundRunId);
    if (body.locationId) await requireLocation(context, body.locationId);
    await insertIncident(context, {
      ...body,
      id,
      sosAlertId: body.sosAlertId && (await resolveReadableAlertId(context, body.sosAlertId)),
      status: 'open',
      reporterId: context.member.id,
      createdAt: now,
      updatedAt: now,
    });
    await attachPhotos(context, photoIds, getIncidentKey(id));

    const incident = requireFound(await findIncident(context, id), 'incident');
    const isSevere = body.severity === 'high' || body.severity === 'critical';
    await notifyIncidentParticipants(
      context,
      isSevere ? 'incidents.reported_severe' : 'incidents.reported',
      incident,
    );
    return incident;
  });
}

export function changeIncidentStatus(
  context: MemberContext,
  id: string,
  change: RequestBody<'updateIncident'>,
): Promise<IncidentDetail> {
  const { status } = change;
  return runInTransaction(context, async context => {
    const incident = requireFound(await lockReadableIncident(context, id), 'incident');
    if (!(await isRepeatedChange(context, getIncidentKey(id), change))) {
      if (incident.status === status)
        throw new ApiError('state_conflict', `The incident already has status ${status}`);
      const event = status === 'closed' ? 'incidents.closed' : 'incidents.reopened';
      await updateIncidentRow(context, id, { status, updatedAt: context.clock.now() });
      await appendMemberEntry(context, getIncidentKey(id), change);
      await recordAuditEvent(context, {
        action: event,
        recordId: id,
        subjectMemberId: incident.reporterId,
      });
      await notifyIncidentParticipants(context, event, incident);
    }
    return getIncidentDetail(context, id);
  });
}

export async function prepareIncidentComment(context: MemberContext, id: string): Promise<void> {
  const incident = requireFound(await lockReadableIncident(context, id), 'incident');
  await updateIncidentRow(context, id, { updatedAt: context.clock.now() });
  await notifyIncidentParticipants(context, 'incidents.commented', incident);
}
