import {
  ACTIVE_TICKET_STATUSES,
  hasPermission,
  type MaintenanceTicketRecord,
  type Page,
} from '@gatefold/contract';
import type { Insertable, Updateable } from 'kysely';
import type { MemberContext, OrganizationContext, OrganizationScope } from '../../context';
import { countRowsUpToLimit, selectIdUnion } from '../../database/queries';
import { updateIndexedRows } from '../../database/search/indexRecords';
import { paginateHistory } from '../../database/search/paginateHistory';
import { SEARCH_SOURCES } from '../../database/search/searchSources';
import type { Tables } from '../../database/tables';
import { includePhotoIds } from '../photos/photos.service';
import type { RequestQuery } from '../serverModule';
import { findMemberVendor } from '../vendors/vendorMembers.repository';

export type TicketRow = Tables['maintenanceTickets'];
type TicketFilter = Partial<RequestQuery<'listMaintenanceTickets'>>;

/** `callerVendorId` is the vendor whose tickets count as assigned to the caller. */
export type TicketContext = MemberContext & { callerVendorId: string | undefined };

export async function createTicketContext(context: MemberContext): Promise<TicketContext> {
  const { member } = context;
  const vendor = member.modules.includes('vendors')
    ? await findMemberVendor(context, member.id)
    : undefined;
  return { ...context, callerVendorId: vendor?.archivedAt ? undefined : vendor?.id };
}

type TicketLinks = Partial<Record<'assigneeMemberId' | 'vendorId' | 'reporterId', string>>;

/** A ticket must have one of these values. Undefined when every ticket qualifies. */
function getCallerLinks(
  { member, callerVendorId }: TicketContext,
  assignedToMe: boolean | undefined,
): TicketLinks | undefined {
  if (!assignedToMe && hasPermission(member, 'maintenance:admin')) return undefined;
  return {
    assigneeMemberId: member.id,
    ...(callerVendorId && { vendorId: callerVendorId }),
    ...(!assignedToMe && { reporterId: member.id }),
  };
}

function selectLinkedIds({ database, organizationId }: OrganizationScope, links: TicketLinks) {
  const ids = database.selectFrom('maintenanceTickets').select('id');
  return selectIdUnion(
    database,
    Object.entries(links).map(([column, id]) =>
      ids.where(({ and }) => and({ organizationId, [column]: id })),
    ),
  );
}

/** The tickets that the caller reported or is assigned, or all with `maintenance:admin`. */
function selectReadableTickets(
  context: TicketContext,
  { status, assignedToMe, vendorId }: TicketFilter,
) {
  const links = getCallerLinks(context, assignedToMe);
  let query = context.database
    .selectFrom('maintenanceTickets')
    .where('maintenanceTickets.organizationId', '=', context.organizationId);
  if (links) query = query.where(({ or }) => or(links));
  if (vendorId) query = query.where('vendorId', '=', vendorId);
  if (status)
    query = query.where(
      'maintenanceTickets.status',
      'in',
      status === 'active' ? ACTIVE_TICKET_STATUSES : [status],
    );
  return query;
}

function selectTicketRecords(context: TicketContext, filter: TicketFilter) {
  return selectReadableTickets(context, filter)
    .leftJoin('members as reporters', 'reporters.id', 'maintenanceTickets.reporterId')
    .leftJoin('members as assignees', 'assignees.id', 'maintenanceTickets.assigneeMemberId')
    .leftJoin('vendors', 'vendors.id', 'maintenanceTickets.vendorId')
    .leftJoin('units', 'units.id', 'maintenanceTickets.unitId')
    .leftJoin('locations', 'locations.id', 'maintenanceTickets.locationId')
    .selectAll('maintenanceTickets')
    .select([
      'reporters.fullName as reporterName',
      'assignees.fullName as assigneeName',
      'vendors.name as vendorName',
      'units.label as unitLabel',
      'locations.name as locationName',
    ]);
}

export async function listTickets(
  context: TicketContext,
  filter: RequestQuery<'listMaintenanceTickets'>,
): Promise<Page<MaintenanceTicketRecord>> {
  const links = getCallerLinks(context, filter.assignedToMe);
  let query = selectTicketRecords(context, filter);
  if (links) query = query.where('maintenanceTickets.id', 'in', selectLinkedIds(context, links));
  const page = await paginateHistory(context, SEARCH_SOURCES.maintenanceTickets, query, filter);
  return { ...page, items: await includePhotoIds(context, page.items) };
}

export function countTickets(context: TicketContext, filter: TicketFilter): Promise<number> {
  return countRowsUpToLimit(context.database, selectReadableTickets(context, filter));
}

export async function findTicket(
  context: TicketContext,
  id: string,
  reporterId?: string,
): Promise<MaintenanceTicketRecord | undefined> {
  let query = selectTicketRecords(context, {}).where('maintenanceTickets.id', '=', id);
  if (reporterId) query = query.where('reporterId', '=', reporterId);
  return (await includePhotoIds(context, await query.execute()))[0];
}

export function lockReadableTicket(
  context: TicketContext,
  id: string,
): Promise<TicketRow | undefined> {
  return selectReadableTickets(context, {})
    .selectAll()
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirst();
}

export function lockAssignedTickets(
  { database, organizationId }: OrganizationScope,
  memberId: string,
): Promise<TicketRow[]> {
  return database
    .selectFrom('maintenanceTickets')
    .selectAll()
    .where('organizationId', '=', organizationId)
    .where('assigneeMemberId', '=', memberId)
    .where('status', 'in', ACTIVE_TICKET_STATUSES)
    .forUpdate()
    .execute();
}

export async function listReportedTicketIds(
  { database, organizationId }: OrganizationScope,
  reporterId: string,
): Promise<string[]> {
  const tickets = await database
    .selectFrom('maintenanceTickets')
    .select('id')
    .where(({ and }) => and({ organizationId, reporterId }))
    .execute();
  return tickets.map(ticket => ticket.id);
}

export async function insertTicket(
  { database, organizationId, clock }: OrganizationContext,
  ticket: Omit<Insertable<TicketRow>, 'organizationId' | 'createdAt' | 'updatedAt'>,
): Promise<void> {
  const now = clock.now();
  await database
    .insertInto('maintenanceTickets')
    .values({ ...ticket, organizationId, createdAt: now, updatedAt: now })
    .execute();
}

export function updateTicket(
  context: OrganizationContext,
  id: string,
  changes: Updateable<TicketRow>,
): Promise<void> {
  const updatedAt = context.clock.now();
  return updateIndexedRows(context, 'maintenanceTickets', [id], { ...changes, updatedAt });
}
