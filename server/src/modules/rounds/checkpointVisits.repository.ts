import type { CheckpointVisitRecord } from '@gatefold/contract';
import type { OrganizationScope } from '../../context';

export type StoredVisit = Omit<CheckpointVisitRecord, 'photoIds'>;

/** Earliest first. */
export async function listVisits(
  { database, organizationId }: OrganizationScope,
  runId: string,
): Promise<StoredVisit[]> {
  const rows = await database
    .selectFrom('checkpointVisits')
    .selectAll()
    .where(({ and }) => and({ organizationId, runId }))
    .orderBy('at')
    .orderBy('checkpointIndex')
    .execute();
  return rows.map(row => ({ ...row, flags: JSON.parse(row.flags) }));
}

export async function insertVisit(
  { database, organizationId }: OrganizationScope,
  runId: string,
  visit: StoredVisit,
): Promise<void> {
  await database
    .insertInto('checkpointVisits')
    .values({ ...visit, organizationId, runId, flags: JSON.stringify(visit.flags) })
    .execute();
}

export async function setVisitNote(
  { database, organizationId }: OrganizationScope,
  id: string,
  note: string | null,
): Promise<void> {
  await database
    .updateTable('checkpointVisits')
    .set({ note })
    .where(({ and }) => and({ organizationId, id }))
    .execute();
}

export async function eraseGuardVisits(
  { database, organizationId }: OrganizationScope,
  guardId: string,
): Promise<void> {
  const runIds = database
    .selectFrom('roundRuns')
    .select('id')
    .where(({ and }) => and({ organizationId, guardId }));
  await database
    .updateTable('checkpointVisits')
    .set({ lat: null, lng: null, accuracyM: null, distanceM: null, note: null })
    .where('organizationId', '=', organizationId)
    .where('runId', 'in', runIds)
    .execute();
}
