import {
  ACCESS_REQUEST_TIMEOUT_MS,
  addMilliseconds,
  HOUR_MS,
  type AccessRequestRecord,
  type Page,
  type PageQuery,
} from '@gatefold/contract';
import type { Insertable, NotNull, Updateable } from 'kysely';
import type { MemberContext, OrganizationContext, OrganizationScope } from '../../context';
import { paginate } from '../../database/paginate';
import { insertRows } from '../../database/queries';
import type { Tables } from '../../database/tables';

type AccessRequestRow = Tables['accessRequests'];
type StoredAccessRequest = AccessRequestRecord & Pick<AccessRequestRow, 'guardMemberId'>;

/** A request that no guard closes leaves the lists after this time. */
const ACCESS_REQUEST_LIFETIME_MS = HOUR_MS;

function selectAccessRequests(
  { database, organizationId }: OrganizationScope,
  occupantMemberId?: string,
) {
  const query = database
    .selectFrom('accessRequests')
    .innerJoin('units', 'units.id', 'accessRequests.unitId')
    .leftJoin('members', 'members.id', 'accessRequests.answeredByMemberId')
    .selectAll('accessRequests')
    .select(['units.label as unitLabel', 'members.fullName as answeredByName'])
    .where('accessRequests.organizationId', '=', organizationId);
  if (!occupantMemberId) return query;
  const occupiedUnitIds = database
    .selectFrom('memberUnits')
    .select('memberUnits.unitId')
    .where(({ and }) => and({ organizationId, memberId: occupantMemberId, isOccupant: true }));
  return query.where('accessRequests.unitId', 'in', occupiedUnitIds);
}

function selectOpenAccessRequests(context: OrganizationContext, occupantMemberId?: string) {
  return selectAccessRequests(context, occupantMemberId)
    .where('isOpen', '=', true)
    .where(
      'accessRequests.createdAt',
      '>',
      addMilliseconds(context.clock.now(), -ACCESS_REQUEST_LIFETIME_MS),
    );
}

function applyRequestTimeout(
  { clock }: OrganizationContext,
  request: StoredAccessRequest,
): StoredAccessRequest {
  const hasTimedOut = clock.now() >= addMilliseconds(request.createdAt, ACCESS_REQUEST_TIMEOUT_MS);
  return request.status === 'pending' && hasTimedOut
    ? { ...request, status: 'unanswered' }
    : request;
}

export async function listOpenAccessRequests(
  context: OrganizationContext,
  pageQuery: PageQuery,
): Promise<Page<AccessRequestRecord>> {
  const page = await paginate(selectOpenAccessRequests(context), pageQuery, 'asc', {
    'accessRequests.createdAt': 'instant',
    'accessRequests.id': 'id',
  });
  return { ...page, items: page.items.map(row => applyRequestTimeout(context, row)) };
}

/** The requests that await an answer from the units that the caller occupies. */
export async function listIncomingAccessRequests(
  context: MemberContext,
): Promise<AccessRequestRecord[]> {
  const rows = await selectOpenAccessRequests(context, context.member.id)
    .where('accessRequests.status', '=', 'pending')
    .orderBy('accessRequests.createdAt')
    .execute();
  return rows.map(row => applyRequestTimeout(context, row));
}

export async function findAccessRequest(
  context: OrganizationContext,
  id: string,
  occupantMemberId?: string,
): Promise<StoredAccessRequest | undefined> {
  const row = await selectAccessRequests(context, occupantMemberId)
    .where('accessRequests.id', '=', id)
    .executeTakeFirst();
  return row && applyRequestTimeout(context, row);
}

export async function listOccupantContacts(
  { database, organizationId }: OrganizationScope,
  unitIds: readonly string[],
): Promise<{ unitId: string; fullName: string; phone: string }[]> {
  if (unitIds.length === 0) return [];
  return database
    .selectFrom('memberUnits')
    .innerJoin('members', 'members.id', 'memberUnits.memberId')
    .select(['unitId', 'fullName', 'phone'])
    .where('memberUnits.organizationId', '=', organizationId)
    .where('unitId', 'in', unitIds)
    .where(({ and }) => and({ isOccupant: true, status: 'active' }))
    .where('phone', 'is not', null)
    .$narrowType<{ fullName: NotNull; phone: NotNull }>()
    .orderBy('fullName')
    .execute();
}

export function insertAccessRequest(
  { database, organizationId }: OrganizationScope,
  request: Omit<Insertable<AccessRequestRow>, 'organizationId'>,
): Promise<void> {
  return insertRows(database, 'accessRequests', [{ ...request, organizationId }]);
}

/** Resolves to false when no open request matches `filter`. */
export async function updateOpenAccessRequest(
  { database, organizationId }: OrganizationScope,
  filter: { id: string; status?: 'pending' },
  changes: Updateable<AccessRequestRow>,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('accessRequests')
    .set(changes)
    .where(({ and }) => and({ ...filter, organizationId, isOpen: true }))
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}
