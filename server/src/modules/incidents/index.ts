import { hasPermission } from '@gatefold/contract';
import { deleteRecordNotifications } from '../notifications/recordNotifications.repository';
import type { ServerModule } from '../serverModule';
import { eraseReportData } from '../timeline/reportErasure.service';
import { incidentsHandlers } from './incidents.handlers';
import {
  clearIncidentPositions,
  countOpenIncidents,
  findIncident,
  listPersonalIncidentIds,
} from './incidents.repository';

export const incidentsModule: ServerModule<'incidents'> = {
  key: 'incidents',
  handlers: incidentsHandlers,
  canReadRecord: async (context, id) => Boolean(await findIncident(context, id)),
  getHomeSummary: async context => ({
    openCount: hasPermission(context.member, 'incidents:admin')
      ? await countOpenIncidents(context)
      : null,
  }),
  async erasePersonalData(context, memberId) {
    const incidentIds = await listPersonalIncidentIds(context, memberId);
    await clearIncidentPositions(context, incidentIds);
    await deleteRecordNotifications(context, incidentIds);
    await eraseReportData(context, 'incidents', memberId, incidentIds);
  },
};
