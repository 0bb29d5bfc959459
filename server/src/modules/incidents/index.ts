import { hasPermission } from '@gatefold/contract';
import type { ServerModule } from '../serverModule';
import { eraseReportData } from '../timeline/timeline.service';
import { incidentsHandlers } from './incidents.handlers';
import { countOpenIncidents, eraseIncidentPositions, findIncident } from './incidents.repository';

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
    await eraseIncidentPositions(context, memberId);
    await eraseReportData(context, 'incidents', memberId);
  },
};
