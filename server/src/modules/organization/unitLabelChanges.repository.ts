import type { OrganizationScope } from '../../context';
import { findCandidateIds } from '../../database/search/candidateIds';
import { CANDIDATE_LIMIT } from '../../database/search/findCandidates';
import { SEARCH_SOURCES } from '../../database/search/searchSources';
import { listIds } from '../../utils/collections';

export async function recordUnitLabelChange(
  { database, organizationId }: OrganizationScope,
  unitId: string,
): Promise<void> {
  await database
    .insertInto('unitLabelChanges')
    .ignore()
    .values({ organizationId, unitId })
    .execute();
}

/** `findCandidateIds` for copies of unit labels. The index has only the current label of a unit. */
export async function findCopiedLabelCandidateIds(
  scope: OrganizationScope,
  search: string,
): Promise<string[] | undefined> {
  const unitIds = await findCandidateIds(scope, SEARCH_SOURCES.units, search);
  if (!unitIds) return undefined;
  const changedUnits = await scope.database
    .selectFrom('unitLabelChanges')
    .select('unitId as id')
    .where('organizationId', '=', scope.organizationId)
    .limit(CANDIDATE_LIMIT)
    .execute();
  return changedUnits.length < CANDIDATE_LIMIT ? [...unitIds, ...listIds(changedUnits)] : undefined;
}
