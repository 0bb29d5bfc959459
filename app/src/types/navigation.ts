import type { AccessParams } from '@screens/access/access.params';
import type { AccountingParams } from '@screens/accounting/accounting.params';
import type { AnnouncementsParams } from '@screens/announcements/announcements.params';
import type { AssembliesParams } from '@screens/assemblies/assemblies.params';
import type { AttendanceParams } from '@screens/attendance/attendance.params';
import type { AuditParams } from '@screens/audit/audit.params';
import type { DeliveriesParams } from '@screens/deliveries/deliveries.params';
import type { GateParams } from '@screens/gate/gate.params';
import type { HomeParams } from '@screens/home/home.params';
import type { IdentityParams } from '@screens/identity/identity.params';
import type { IncidentsParams } from '@screens/incidents/incidents.params';
import type { IntegrationsParams } from '@screens/integrations/integrations.params';
import type { MaintenanceParams } from '@screens/maintenance/maintenance.params';
import type { MembersParams } from '@screens/members/members.params';
import type { MessagesParams } from '@screens/messages/messages.params';
import type { NotificationsParams } from '@screens/notifications/notifications.params';
import type { OrganizationParams } from '@screens/organization/organization.params';
import type { ProfileParams } from '@screens/profile/profile.params';
import type { ReservationsParams } from '@screens/reservations/reservations.params';
import type { RoundsParams } from '@screens/rounds/rounds.params';
import type { SosParams } from '@screens/sos/sos.params';
import type { VendorsParams } from '@screens/vendors/vendors.params';
import type { VisitorsParams } from '@screens/visitors/visitors.params';

type ScreenParams = AccessParams &
  AccountingParams &
  AnnouncementsParams &
  AssembliesParams &
  AttendanceParams &
  AuditParams &
  DeliveriesParams &
  GateParams &
  HomeParams &
  IdentityParams &
  IncidentsParams &
  IntegrationsParams &
  MaintenanceParams &
  MembersParams &
  MessagesParams &
  NotificationsParams &
  OrganizationParams &
  ProfileParams &
  ReservationsParams &
  RoundsParams &
  SosParams &
  VendorsParams &
  VisitorsParams;

export type ScreenName = keyof ScreenParams;

/** A screen that opens without parameters. */
export type EntryScreenName = {
  [Name in ScreenName]: undefined extends ScreenParams[Name] ? Name : never;
}[ScreenName];

export type ScreenTarget =
  | [screen: EntryScreenName, params?: undefined]
  | { [Name in ScreenName]: [screen: Name, params: ScreenParams[Name]] }[ScreenName];

export type ScreenProps<Name extends ScreenName> = { route: { params: ScreenParams[Name] } };
