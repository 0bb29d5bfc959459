import type { TicketCategory, TicketPriority, TicketStatus } from '@gatefold/contract';
import type { ReportRow, TimelineTables } from '../timeline/timeline.tables';

export type MaintenanceTables = TimelineTables & {
  maintenanceTickets: ReportRow & {
    unitId: string | null;
    category: TicketCategory;
    priority: TicketPriority;
    status: TicketStatus;
    /** At most one of `assigneeMemberId` and `vendorId` is set, and neither while `open`. */
    assigneeMemberId: string | null;
    vendorId: string | null;
  };
};
