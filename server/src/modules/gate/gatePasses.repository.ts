import {
  addMilliseconds,
  GATE_SNAPSHOT_DURATION_MS,
  getMutingModule,
  type GatePassRecord,
  type ModuleKey,
} from '@gatefold/contract';
import { sql, type InferResult } from 'kysely';
import type { OrganizationScope, ServerContext } from '../../context';
import { prepareQuery, type Placeholders, type QueryScope } from '../../database/prepareQuery';
import type { Database, Tables } from '../../database/tables';
import { groupBy } from '../../utils/collections';
import { listScheduleIntervals, parseSchedule } from '../access/validity';
import { derivePassStatus } from '../visitors/passState';
import { PASS_COLUMNS } from '../visitors/visitors.repository';
import { selectDenylistNote } from './denylist.repository';

type ZonedScope = OrganizationScope & { timeZone: string };

export type PresentedPass = GatePassRecord &
  Pick<Tables['passes'], 'hostMemberId' | 'unitId' | 'isOnSite'> & {
    denylistNote: string | null;
    /** Null unless the host is an active member. */
    hostUserId: string | null;
    hostMutedModule?: ModuleKey | null;
  };

/** Subqueries in place of joins, so that `for update` locks the pass alone. */
function selectGatePasses(scope: QueryScope) {
  return scope.database
    .selectFrom('passes')
    .select([
      ...PASS_COLUMNS,
      sql<string | null>`(select full_name from members where id = passes.host_member_id)`.as(
        'hostName',
      ),
      sql<
        string | null
      >`(select user_id from members where id = passes.host_member_id and status = 'active')`.as(
        'hostUserId',
      ),
      sql<string | null>`(select label from units where id = passes.unit_id)`.as('unitLabel'),
      selectDenylistNote(scope, 'name', sql.ref('passes.nameKey')).as('nameNote'),
      selectDenylistNote(scope, 'plate', sql.ref('passes.plateKey')).as('plateNote'),
    ])
    .where('passes.organizationId', '=', scope.organizationId);
}

/** Expands each distinct schedule once, because time zone arithmetic dominates a large snapshot. */
function buildGatePasses(
  rows: InferResult<ReturnType<typeof selectGatePasses>>,
  timeZone: string,
  at: Date,
): PresentedPass[] {
  return [...groupBy(rows, row => row.schedule)].flatMap(([scheduleJson, group]) => {
    const schedule = parseSchedule(scheduleJson);
    const intervals = listScheduleIntervals(schedule, timeZone, at, GATE_SNAPSHOT_DURATION_MS);
    return group.map(row => ({
      intervals,
      isMemberActive: row.hostUserId !== null,
      denylistNote: row.nameNote ?? row.plateNote,
      ...row,
      schedule,
      status: derivePassStatus(row, at),
    }));
  });
}

function selectPassByCode(
  database: Database,
  { organizationId, code }: Placeholders<{ organizationId: string; code: string }>,
) {
  return selectGatePasses({ database, organizationId })
    .select(
      sql<ModuleKey | null>`(select module from notification_mutes join members using (user_id) where id = passes.host_member_id and module = ${getMutingModule('visitors.arrived')})`.as(
        'hostMutedModule',
      ),
    )
    .where('code', '=', code);
}

const queryPassByCode = prepareQuery(selectPassByCode);
const lockPassByCode: typeof queryPassByCode = prepareQuery((database, placeholders) =>
  selectPassByCode(database, placeholders).forUpdate(),
);

/** The pass with its schedule as of `at`. With `isLocking`, its row stays locked until the commit. */
export async function findPassByCode(
  { database, organizationId, timeZone }: ZonedScope,
  code: string,
  { at, isLocking }: { at: Date; isLocking: boolean },
): Promise<PresentedPass | undefined> {
  const runQuery = isLocking ? lockPassByCode : queryPassByCode;
  const { rows } = await runQuery(database, { organizationId, code });
  return buildGatePasses(rows, timeZone, at)[0];
}

type PassUsage = Partial<
  Pick<Tables['passes'], 'status' | 'lastEntryAt' | 'lastExitAt' | 'isOnSite' | 'updatedAt'>
>;

const runUsageUpdate = prepareQuery(
  (database, { id, usage }: Placeholders<{ id: string; usage: PassUsage }>) =>
    database.updateTable('passes').set(usage).where('id', '=', id),
);

/** `findPassByCode` has checked the organization. A condition on it makes MySQL estimate every index. */
export async function updateLockedPass(
  { database, clock }: ServerContext,
  id: string,
  usage: PassUsage,
): Promise<void> {
  await runUsageUpdate(database, { id, usage: { updatedAt: clock.now(), ...usage } });
}

/** The passes with the plate that have not ended or whose visitor is on site, earliest end first. */
export async function listPassesByPlate(
  scope: ZonedScope,
  plateKey: string,
  now: Date,
): Promise<PresentedPass[]> {
  const rows = await selectGatePasses(scope)
    .where('plateKey', '=', plateKey)
    .where(({ eb, or }) => or([eb('validTo', '>=', now), eb('isOnSite', '=', true)]))
    .orderBy('validTo')
    .execute();
  return buildGatePasses(rows, scope.timeZone, now);
}

export async function listSnapshotPasses(
  scope: ZonedScope,
  now: Date,
  changedSince: Date | undefined,
): Promise<GatePassRecord[]> {
  const query = selectGatePasses(scope).where(
    'validFrom',
    '<=',
    addMilliseconds(now, GATE_SNAPSHOT_DURATION_MS),
  );
  const rows = await (
    changedSince
      ? query.where('updatedAt', '>=', changedSince)
      : // Naming every status lets the `validity` index serve the range.
        query
          .where('passes.status', 'in', ['active', 'used', 'revoked'])
          .where('validTo', '>=', now)
  ).execute();
  return buildGatePasses(rows, scope.timeZone, now);
}

export function listSnapshotUnits({
  database,
  organizationId,
}: OrganizationScope): Promise<{ id: string; label: string }[]> {
  return database
    .selectFrom('units')
    .select(['id', 'label'])
    .where('organizationId', '=', organizationId)
    .where('archivedAt', 'is', null)
    .orderBy('sortKey')
    .execute();
}
