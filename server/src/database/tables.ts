import type { Kysely } from 'kysely';
import type { JobsTables } from '../jobs/jobs.tables';
import type { AccessTables } from '../modules/access/access.tables';
import type { AccountingTables } from '../modules/accounting/accounting.tables';
import type { AnnouncementsTables } from '../modules/announcements/announcements.tables';
import type { AssembliesTables } from '../modules/assemblies/assemblies.tables';
import type { AttendanceTables } from '../modules/attendance/attendance.tables';
import type { AuditTables } from '../modules/audit/audit.tables';
import type { DeliveriesTables } from '../modules/deliveries/deliveries.tables';
import type { GateTables } from '../modules/gate/gate.tables';
import type { IdentityTables } from '../modules/identity/identity.tables';
import type { IncidentsTables } from '../modules/incidents/incidents.tables';
import type { IntegrationsTables } from '../modules/integrations/integrations.tables';
import type { MaintenanceTables } from '../modules/maintenance/maintenance.tables';
import type { MembersTables } from '../modules/members/members.tables';
import type { MessagesTables } from '../modules/messages/messages.tables';
import type { NotificationsTables } from '../modules/notifications/notifications.tables';
import type { OrganizationTables } from '../modules/organization/organization.tables';
import type { PhotosTables } from '../modules/photos/photos.tables';
import type { ReservationsTables } from '../modules/reservations/reservations.tables';
import type { RoundsTables } from '../modules/rounds/rounds.tables';
import type { SosTables } from '../modules/sos/sos.tables';
import type { VendorsTables } from '../modules/vendors/vendors.tables';
import type { VisitorsTables } from '../modules/visitors/visitors.tables';
import type { SearchTables } from './search/search.tables';

export type Tables = JobsTables &
  AccessTables &
  AccountingTables &
  AnnouncementsTables &
  AssembliesTables &
  AttendanceTables &
  AuditTables &
  DeliveriesTables &
  GateTables &
  IdentityTables &
  IncidentsTables &
  IntegrationsTables &
  MaintenanceTables &
  MembersTables &
  MessagesTables &
  NotificationsTables &
  OrganizationTables &
  PhotosTables &
  ReservationsTables &
  RoundsTables &
  SearchTables &
  SosTables &
  VendorsTables &
  VisitorsTables;

export type Database = Kysely<Tables>;
