import {
  hasPermission,
  type CredentialKind,
  type CredentialRecord,
  type Page,
  type PageQuery,
} from '@gatefold/contract';
import { sql, type Insertable, type Updateable } from 'kysely';
import type { MemberContext, OrganizationContext, OrganizationScope } from '../../context';
import { paginate } from '../../database/paginate';
import { insertRows } from '../../database/queries';
import { deleteIndexedRows, indexTableRows } from '../../database/search/indexRecords';
import { paginateHistory } from '../../database/search/paginateHistory';
import { SEARCH_SOURCES } from '../../database/search/searchSources';
import type { Tables } from '../../database/tables';
import { groupBy } from '../../utils/collections';
import { selectDenylistNote } from '../gate/denylist.repository';
import type { RequestQuery, ResponseBody } from '../serverModule';
import { parseSchedule } from './validity';

type CredentialRow = Tables['credentials'];

function selectCredentials({ database, organizationId }: OrganizationScope) {
  return database
    .selectFrom('credentials')
    .leftJoin('members', 'members.id', 'credentials.memberId')
    .selectAll('credentials')
    .select(['members.fullName as holderName', 'members.status as memberStatus'])
    .where('credentials.organizationId', '=', organizationId);
}

/** The caller's own credentials, or all with `access:admin`. */
function selectReadableCredentials(context: MemberContext) {
  const query = selectCredentials(context);
  return hasPermission(context.member, 'access:admin')
    ? query
    : query.where('memberId', '=', context.member.id);
}

async function buildCredentials(
  { database, organizationId }: OrganizationScope,
  rows: (CredentialRow & Record<'holderName' | 'memberStatus', string | null>)[],
): Promise<CredentialRecord[]> {
  if (rows.length === 0) return [];
  const links = await database
    .selectFrom('credentialAccessPoints')
    .innerJoin('accessPoints', 'accessPoints.id', 'accessPointId')
    .select(['credentialId', 'id', 'name'])
    .where('credentialAccessPoints.organizationId', '=', organizationId)
    .where(
      'credentialId',
      'in',
      rows.map(row => row.id),
    )
    .orderBy('name')
    .execute();
  const linksByCredentialId = groupBy(links, link => link.credentialId);
  return rows.map(row => ({
    ...row,
    isMemberActive: row.memberStatus === 'active',
    schedule: parseSchedule(row.schedule),
    accessPoints: linksByCredentialId.get(row.id) ?? [],
  }));
}

export async function listCredentials(
  context: MemberContext,
  filter: RequestQuery<'listCredentials'>,
): Promise<Page<CredentialRecord>> {
  const { status } = filter;
  let query = selectReadableCredentials(context);
  if (status) query = query.where('credentials.status', '=', status);
  const page = await paginateHistory(context, SEARCH_SOURCES.credentials, query, filter, {
    skipsIndex: !hasPermission(context.member, 'access:admin'),
  });
  return { ...page, items: await buildCredentials(context, page.items) };
}

export async function findCredential(
  context: MemberContext,
  id: string,
): Promise<CredentialRecord | undefined> {
  const rows = await selectReadableCredentials(context).where('credentials.id', '=', id).execute();
  return (await buildCredentials(context, rows))[0];
}

/** The active credential with `matchKey` if there is one, otherwise the latest blocked one. */
export async function findCredentialByKey(
  scope: OrganizationScope,
  kind: CredentialKind,
  matchKey: string,
): Promise<CredentialRecord | undefined> {
  const rows = await selectCredentials(scope)
    .where('kind', '=', kind)
    .where('matchKey', '=', matchKey)
    .orderBy('activeKey', 'desc')
    .orderBy('credentials.createdAt', 'desc')
    .limit(1)
    .execute();
  return (await buildCredentials(scope, rows))[0];
}

/** The credentials that `accessPointId` admits now or later, with normalized values. */
export async function listAllowedCredentials(
  context: OrganizationContext,
  accessPointId: string,
  pageQuery: PageQuery,
): Promise<Omit<ResponseBody<'listEquipmentCredentials'>, 'timeZone'>> {
  const links = context.database
    .selectFrom('credentialAccessPoints')
    .select('accessPointId')
    .where('credentialAccessPoints.organizationId', '=', context.organizationId)
    .where('credentialId', '=', sql.ref<string>('credentials.id'));
  const query = selectCredentials(context)
    .where('credentials.status', '=', 'active')
    .where('members.status', '=', 'active')
    .where(({ eb, or }) =>
      or([eb('validTo', 'is', null), eb('validTo', '>=', context.clock.now())]),
    )
    .where(({ or, not, exists }) =>
      or([not(exists(links)), exists(links.where('accessPointId', '=', accessPointId))]),
    )
    .where(({ eb, or }) =>
      or([
        eb('kind', '=', 'card'),
        eb(selectDenylistNote(context, 'plate', sql.ref('credentials.matchKey')), 'is', null),
      ]),
    );
  const page = await paginate(query, pageQuery, 'asc', {
    'credentials.createdAt': 'instant',
    'credentials.id': 'id',
  });
  return {
    ...page,
    items: page.items.map(row => ({
      ...row,
      value: row.matchKey,
      schedule: parseSchedule(row.schedule),
    })),
  };
}

export function insertCredential(
  { database, organizationId }: OrganizationScope,
  credential: Omit<Insertable<CredentialRow>, 'organizationId'>,
): Promise<void> {
  return insertRows(database, 'credentials', [{ ...credential, organizationId }]);
}

/** Resolves to false when no active credential matches. */
export async function updateActiveCredentials(
  { database, organizationId }: OrganizationScope,
  filter: { id: string } | { memberId: string },
  changes: Updateable<CredentialRow>,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('credentials')
    .set(changes.status ? { ...changes, activeKey: null } : { ...changes, status: 'active' })
    .where(({ and }) => and({ ...filter, organizationId, status: 'active' }))
    .executeTakeFirstOrThrow();
  if ('id' in filter)
    await indexTableRows({ database, organizationId }, 'credentials', [filter.id]);
  return numUpdatedRows > 0;
}

export async function replaceCredentialAccessPoints(
  { database, organizationId }: OrganizationScope,
  credentialId: string,
  accessPointIds: readonly string[],
): Promise<void> {
  await database
    .deleteFrom('credentialAccessPoints')
    .where(({ and }) => and({ organizationId, credentialId }))
    .execute();
  await insertRows(
    database,
    'credentialAccessPoints',
    [...new Set(accessPointIds)].map(accessPointId => ({
      organizationId,
      credentialId,
      accessPointId,
    })),
  );
}

export function deleteMemberCredentials(scope: OrganizationScope, memberId: string): Promise<void> {
  return deleteIndexedRows(scope, 'credentials', 'memberId', memberId);
}
