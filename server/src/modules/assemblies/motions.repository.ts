import type { Vote } from '@gatefold/contract';
import type { Insertable, Updateable } from 'kysely';
import type { OrganizationScope } from '../../context';
import { buildIndexHint } from '../../database/buildIndexHint';
import { insertRows } from '../../database/queries';
import type { Tables } from '../../database/tables';
import type { MotionRow } from './assemblies.tables';

function selectMotions({ database, organizationId }: OrganizationScope) {
  return database.selectFrom('motions').selectAll().where('organizationId', '=', organizationId);
}

export function listMotions(scope: OrganizationScope, assemblyId: string): Promise<MotionRow[]> {
  return selectMotions(scope)
    .where('assemblyId', '=', assemblyId)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}

export function findMotion(scope: OrganizationScope, id: string): Promise<MotionRow | undefined> {
  return selectMotions(scope).where('id', '=', id).executeTakeFirst();
}

export function insertMotion(
  { database, organizationId }: OrganizationScope,
  motion: Omit<Insertable<MotionRow>, 'organizationId'>,
): Promise<void> {
  return insertRows(database, 'motions', [{ ...motion, organizationId }]);
}

export async function updateMotionRow(
  { database, organizationId }: OrganizationScope,
  id: string,
  changes: Updateable<MotionRow>,
): Promise<void> {
  await database
    .updateTable('motions')
    .set(changes)
    .where(({ and }) => and({ organizationId, id }))
    .execute();
}

export async function deleteMotionRow(
  { database, organizationId }: OrganizationScope,
  id: string,
): Promise<void> {
  await database
    .deleteFrom('motions')
    .where(({ and }) => and({ organizationId, id }))
    .execute();
}

function selectVotes(
  { database, organizationId }: OrganizationScope,
  motionIds: readonly string[],
) {
  return database
    .selectFrom('votes')
    .where('organizationId', '=', organizationId)
    .where('motionId', 'in', motionIds);
}

export async function listVotes(
  scope: OrganizationScope,
  motionIds: readonly string[],
  unitIds?: readonly string[],
): Promise<Vote[]> {
  if (motionIds.length === 0 || unitIds?.length === 0) return [];
  const query = selectVotes(scope, motionIds).select([
    'motionId',
    'unitId',
    'choice',
    'isPaperBallot',
  ]);
  return (unitIds ? query.where('unitId', 'in', unitIds) : query).execute();
}

export async function countVotesByMotion(
  scope: OrganizationScope,
  motionIds: readonly string[],
): Promise<Map<string, number>> {
  const voteCounts = new Map(motionIds.map(id => [id, 0]));
  if (motionIds.length === 0) return voteCounts;
  const rows = await selectVotes(scope, motionIds)
    .select(({ fn }) => ['motionId', fn.countAll<number>().as('voteCount')])
    .modifyFront(buildIndexHint('votes', 'primary'))
    .groupBy('motionId')
    .execute();
  for (const { motionId, voteCount } of rows) voteCounts.set(motionId, voteCount);
  return voteCounts;
}

export async function upsertVote(
  { database, organizationId }: OrganizationScope,
  { motionId, unitId, ...ballot }: Omit<Tables['votes'], 'organizationId'>,
): Promise<void> {
  await database
    .insertInto('votes')
    .values({ organizationId, motionId, unitId, ...ballot })
    .onDuplicateKeyUpdate(ballot)
    .execute();
}
