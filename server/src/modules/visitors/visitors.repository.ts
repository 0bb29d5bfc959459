import { hasPermission, type Page, type PassRecord, type PassStatus } from '@gatefold/contract';
import type { Updateable } from 'kysely';
import type { MemberContext, OrganizationScope } from '../../context';
import { paginate } from '../../database/paginate';
import { containsText, countRowsUpToLimit } from '../../database/queries';
import type { Tables } from '../../database/tables';
import type { RequestQuery } from '../serverModule';

type PassRow = Tables['passes'];
type PassFilter = { status?: PassStatus; search?: string; hostMemberId?: string };

export function derivePassStatus(pass: PassRecord, now: Date): PassRecord {
  return pass.status === 'active' && pass.validTo < now ? { ...pass, status: 'expired' } : pass;
}

/** The passes that the caller may read: their own, or all with `visitors:admin`. */
function selectReadablePasses(
  { database, organizationId, member, clock }: MemberContext,
  filter: PassFilter,
) {
  const { status, search } = filter;
  const hostMemberId = hasPermission(member, 'visitors:admin') ? filter.hostMemberId : member.id;
  let query = database
    .selectFrom('passes')
    .leftJoin('members', 'members.id', 'passes.hostMemberId')
    .leftJoin('units', 'units.id', 'passes.unitId')
    .selectAll('passes')
    .select(['members.fullName as hostName', 'units.label as unitLabel'])
    .where('passes.organizationId', '=', organizationId);

  if (hostMemberId) query = query.where('passes.hostMemberId', '=', hostMemberId);
  if (search) query = query.where(containsText(['passes.visitorName', 'passes.code'], search));
  if (status === 'active' || status === 'expired') {
    return query
      .where('passes.status', '=', 'active')
      .where('passes.validTo', status === 'active' ? '>=' : '<', clock.now());
  }
  return status ? query.where('passes.status', '=', status) : query;
}

export async function listPasses(
  context: MemberContext,
  filter: RequestQuery<'listPasses'>,
): Promise<Page<PassRecord>> {
  const page = await paginate(selectReadablePasses(context, filter), filter, 'desc', {
    'passes.createdAt': 'instant',
    'passes.id': 'id',
  });
  const now = context.clock.now();
  return { ...page, items: page.items.map(pass => derivePassStatus(pass, now)) };
}

export function countPasses(context: MemberContext, status: PassStatus): Promise<number> {
  return countRowsUpToLimit(context.database, selectReadablePasses(context, { status }));
}

export async function findPass(
  context: MemberContext,
  id: string,
  filter: PassFilter = {},
): Promise<PassRecord | undefined> {
  const pass = await selectReadablePasses(context, filter)
    .where('passes.id', '=', id)
    .executeTakeFirst();
  return pass && derivePassStatus(pass, context.clock.now());
}

export async function insertPass(
  { database, organizationId }: OrganizationScope,
  pass: Omit<PassRow, 'organizationId'>,
): Promise<void> {
  await database
    .insertInto('passes')
    .values({ ...pass, organizationId })
    .execute();
}

/** Resolves to false when the pass is used or revoked. */
export async function updateActivePass(
  { database, organizationId }: OrganizationScope,
  id: string,
  changes: Updateable<PassRow>,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('passes')
    .set(changes)
    .where('organizationId', '=', organizationId)
    .where('id', '=', id)
    .where('status', '=', 'active')
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}
