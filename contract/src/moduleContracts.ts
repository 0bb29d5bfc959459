import { accessContract } from './access';
import { accountingContract } from './accounting';
import { announcementsContract } from './announcements';
import { assembliesContract } from './assemblies';
import { attendanceContract } from './attendance';
import { auditContract } from './audit';
import { deliveriesContract } from './deliveries';
import { gateContract } from './gate';
import { identityContract } from './identity';
import { incidentsContract } from './incidents';
import { integrationsContract } from './integrations';
import { lookupsContract } from './lookups';
import { maintenanceContract } from './maintenance';
import { membersContract } from './members';
import { messagesContract } from './messages';
import { notificationsContract } from './notifications';
import { organizationContract } from './organization';
import { photosContract } from './photos';
import { profileContract } from './profile';
import { reservationsContract } from './reservations';
import { roundsContract } from './rounds';
import { sosContract } from './sos';
import { vendorsContract } from './vendors';
import { visitorsContract } from './visitors';

export const moduleContracts = [
  identityContract,
  profileContract,
  organizationContract,
  membersContract,
  auditContract,
  lookupsContract,
  notificationsContract,
  photosContract,
  sosContract,
  visitorsContract,
  gateContract,
  deliveriesContract,
  reservationsContract,
  maintenanceContract,
  assembliesContract,
  accountingContract,
  announcementsContract,
  messagesContract,
  accessContract,
  vendorsContract,
  roundsContract,
  incidentsContract,
  attendanceContract,
  integrationsContract,
] as const;
