import type { AppModule } from '@apptypes/appModule';
import { accessModule } from '@screens/access/access.module';
import { accountingModule } from '@screens/accounting/accounting.module';
import { announcementsModule } from '@screens/announcements/announcements.module';
import { assembliesModule } from '@screens/assemblies/assemblies.module';
import { attendanceModule } from '@screens/attendance/attendance.module';
import { auditModule } from '@screens/audit/audit.module';
import { deliveriesModule } from '@screens/deliveries/deliveries.module';
import { gateModule } from '@screens/gate/gate.module';
import { homeModule } from '@screens/home/home.module';
import { incidentsModule } from '@screens/incidents/incidents.module';
import { integrationsModule } from '@screens/integrations/integrations.module';
import { maintenanceModule } from '@screens/maintenance/maintenance.module';
import { membersModule } from '@screens/members/members.module';
import { messagesModule } from '@screens/messages/messages.module';
import { notificationsModule } from '@screens/notifications/notifications.module';
import { organizationModule } from '@screens/organization/organization.module';
import { profileModule } from '@screens/profile/profile.module';
import { reservationsModule } from '@screens/reservations/reservations.module';
import { roundsModule } from '@screens/rounds/rounds.module';
import { sosModule } from '@screens/sos/sos.module';
import { vendorsModule } from '@screens/vendors/vendors.module';
import { visitorsModule } from '@screens/visitors/visitors.module';

/** In the order of their tiles and sections on Home. */
export const appModules: readonly AppModule[] = [
  homeModule,
  sosModule,
  notificationsModule,
  visitorsModule,
  gateModule,
  deliveriesModule,
  reservationsModule,
  maintenanceModule,
  assembliesModule,
  accountingModule,
  announcementsModule,
  messagesModule,
  accessModule,
  vendorsModule,
  roundsModule,
  incidentsModule,
  attendanceModule,
  integrationsModule,
  membersModule,
  organizationModule,
  auditModule,
  profileModule,
];
