import * as z from 'zod';
import { pageQuerySchema } from '../core/paging';
import { booleanQuerySchema, createIssue, idSchema, searchSchema } from '../core/schemas';
import {
  createReportSchema,
  reportSchema,
  timelineEntrySchema,
  timelineNoteSchema,
} from './timeline.schemas';

export const TICKET_CATEGORIES = [
  'plumbing',
  'electrical',
  'elevator',
  'doors',
  'climate',
  'structure',
  'cleaning',
  'garden',
  'other',
] as const;
export type TicketCategory = (typeof TICKET_CATEGORIES)[number];

export const TICKET_PRIORITIES = ['low', 'normal', 'high', 'urgent'] as const;
export type TicketPriority = (typeof TICKET_PRIORITIES)[number];

export const ACTIVE_TICKET_STATUSES = ['open', 'assigned', 'in_progress'] as const;
export const TICKET_STATUSES = [...ACTIVE_TICKET_STATUSES, 'done', 'cancelled'] as const;
export type TicketStatus = (typeof TICKET_STATUSES)[number];

/** Only an assignment sets `assigned`. */
const targetStatusSchema = z.enum(TICKET_STATUSES).exclude(['assigned']);
export type TicketTargetStatus = z.infer<typeof targetStatusSchema>;

export const createMaintenanceTicketSchema = createReportSchema.extend({
  category: z.enum(TICKET_CATEGORIES),
  priority: z.enum(TICKET_PRIORITIES).default('normal'),
  /** One of the reporter's units, or any unit with `maintenance:admin`. */
  unitId: idSchema.nullish(),
});

export const updateMaintenanceTicketSchema = timelineNoteSchema.extend({
  status: targetStatusSchema,
});

export const ticketAssignmentSchema = timelineNoteSchema
  .pick({ comment: true })
  .extend({
    assigneeMemberId: idSchema.nullish(),
    vendorId: idSchema.nullish(),
    priority: z.enum(TICKET_PRIORITIES).optional(),
  })
  .refine(
    ({ assigneeMemberId, vendorId }) => Boolean(assigneeMemberId) !== Boolean(vendorId),
    createIssue('assignee_required', 'exactly one of assigneeMemberId and vendorId is required', [
      'assigneeMemberId',
    ]),
  );

export const maintenanceTicketQuerySchema = pageQuerySchema.extend({
  /** `active` stands for `ACTIVE_TICKET_STATUSES`. */
  status: z.enum([...TICKET_STATUSES, 'active']).optional(),
  /** Assigned to the caller or to the vendor that they work for. */
  assignedToMe: booleanQuerySchema.optional(),
  vendorId: idSchema.optional(),
  search: searchSchema,
});

export const maintenanceTicketSchema = reportSchema.extend({
  category: z.enum(TICKET_CATEGORIES),
  priority: z.enum(TICKET_PRIORITIES),
  status: z.enum(TICKET_STATUSES),
  unitId: idSchema.nullable(),
  unitLabel: z.string().nullable(),
  assigneeMemberId: idSchema.nullable(),
  assigneeName: z.string().nullable(),
  vendorId: idSchema.nullable(),
  vendorName: z.string().nullable(),
});
export type MaintenanceTicket = z.input<typeof maintenanceTicketSchema>;
export type MaintenanceTicketRecord = z.output<typeof maintenanceTicketSchema>;

export const maintenanceTicketDetailSchema = maintenanceTicketSchema.extend({
  /** What happened after the report, oldest first. */
  timeline: z.array(timelineEntrySchema),
  /** The statuses that the caller may set. */
  allowedStatuses: z.array(targetStatusSchema),
});
export type MaintenanceTicketDetail = z.input<typeof maintenanceTicketDetailSchema>;
