import type { Topic } from '@gatefold/contract';
import { accessModule } from './access';
import { accountingModule } from './accounting';
import { announcementsModule } from './announcements';
import { assembliesModule } from './assemblies';
import { attendanceModule } from './attendance';
import { auditModule } from './audit';
import { deliveriesModule } from './deliveries';
import { gateModule } from './gate';
import { homeModule } from './home';
import { identityModule } from './identity';
import { incidentsModule } from './incidents';
import { integrationsModule } from './integrations';
import { lookupsModule } from './lookups';
import { maintenanceModule } from './maintenance';
import { membersModule } from './members';
import { messagesModule } from './messages';
import { notificationsModule } from './notifications';
import { organizationModule } from './organization';
import { photosModule } from './photos';
import { profileModule } from './profile';
import { reservationsModule } from './reservations';
import { roundsModule } from './rounds';
import type { AnyServerModule, ServerModule } from './serverModule';
import { sosModule } from './sos';
import { vendorsModule } from './vendors';
import { visitorsModule } from './visitors';

/** A contract module without a server module is a type error. */
const modulesByKey: { [Key in Topic]: ServerModule<Key> } = {
  access: accessModule,
  accounting: accountingModule,
  announcements: announcementsModule,
  assemblies: assembliesModule,
  attendance: attendanceModule,
  audit: auditModule,
  deliveries: deliveriesModule,
  gate: gateModule,
  home: homeModule,
  identity: identityModule,
  incidents: incidentsModule,
  integrations: integrationsModule,
  lookups: lookupsModule,
  maintenance: maintenanceModule,
  members: membersModule,
  messages: messagesModule,
  notifications: notificationsModule,
  organization: organizationModule,
  photos: photosModule,
  profile: profileModule,
  reservations: reservationsModule,
  rounds: roundsModule,
  sos: sosModule,
  vendors: vendorsModule,
  visitors: visitorsModule,
};

export const serverModules: readonly AnyServerModule[] = Object.values(modulesByKey);
