import { ACTIVE_TICKET_STATUSES, type Page, type VendorRecord } from '@gatefold/contract';
import { sql, type Insertable, type NotNull, type Updateable } from 'kysely';
import type { OrganizationScope } from '../../context';
import { paginate } from '../../database/paginate';
import { matchesSearch } from '../../database/search/searchCondition';
import type { Tables } from '../../database/tables';
import type { RequestQuery } from '../serverModule';

export type VendorRow = Tables['vendors'];

function selectVendors({ database, organizationId }: OrganizationScope) {
  return database.selectFrom('vendors').selectAll().where('organizationId', '=', organizationId);
}

function selectVendorRecords(scope: OrganizationScope) {
  return selectVendors(scope)
    .select(({ selectFrom }) =>
      selectFrom('maintenanceTickets as tickets')
        .select(sql<number>`count(*)`.as('rowCount'))
        .where('tickets.organizationId', '=', scope.organizationId)
        .whereRef('tickets.vendorId', '=', 'vendors.id')
        .where('tickets.status', 'in', ACTIVE_TICKET_STATUSES)
        .as('activeTicketCount'),
    )
    .$narrowType<{ activeTicketCount: NotNull }>();
}

function parseVendor({
  archivedAt,
  ...vendor
}: VendorRow & { activeTicketCount: number }): VendorRecord {
  return { ...vendor, isArchived: archivedAt !== null };
}

export async function listVendors(
  scope: OrganizationScope,
  filter: RequestQuery<'listVendors'>,
): Promise<Page<VendorRecord>> {
  const { id, search, isArchived } = filter;
  let query = selectVendorRecords(scope);
  query = id
    ? query.where('id', '=', id)
    : query.where('archivedAt', isArchived ? 'is not' : 'is', null);
  if (search)
    query = query.where(matchesSearch({ texts: ['name', 'serviceType', 'contactName'] }, search));
  const page = await paginate(query, filter, 'asc', { name: 'text', id: 'id' });
  return { ...page, items: page.items.map(parseVendor) };
}

export async function findVendor(
  scope: OrganizationScope,
  id: string,
): Promise<VendorRecord | undefined> {
  const row = await selectVendorRecords(scope).where('id', '=', id).executeTakeFirst();
  return row && parseVendor(row);
}

/** Assigning a ticket, archiving and deleting all take this lock. */
export function lockVendor(scope: OrganizationScope, id: string): Promise<VendorRow | undefined> {
  return selectVendors(scope).where('id', '=', id).forUpdate().executeTakeFirst();
}

export async function hasAssignmentHistory(
  { database, organizationId }: OrganizationScope,
  vendorId: string,
): Promise<boolean> {
  const entry = await database
    .selectFrom('timelineEntries')
    .select('id')
    .where('organizationId', '=', organizationId)
    .where('vendorId', '=', vendorId)
    .limit(1)
    .executeTakeFirst();
  return entry !== undefined;
}

export async function insertVendor(
  { database, organizationId }: OrganizationScope,
  vendor: Omit<Insertable<VendorRow>, 'organizationId'>,
): Promise<void> {
  await database
    .insertInto('vendors')
    .values({ ...vendor, organizationId })
    .execute();
}

export async function updateVendorRow(
  { database, organizationId }: OrganizationScope,
  id: string,
  changes: Updateable<VendorRow>,
): Promise<void> {
  await database
    .updateTable('vendors')
    .set(changes)
    .where('organizationId', '=', organizationId)
    .where('id', '=', id)
    .execute();
}

export async function deleteVendorRow(
  { database, organizationId }: OrganizationScope,
  id: string,
): Promise<void> {
  await database
    .deleteFrom('vendors')
    .where('organizationId', '=', organizationId)
    .where('id', '=', id)
    .execute();
}
