import { expandUnitRange, type UnitRecord } from '@gatefold/contract';
import type { MemberContext, OrganizationScope } from '../../context';
import type { Tables } from '../../database/tables';
import { runInTransaction } from '../../database/transaction';
import { requireFound } from '../../http/ApiError';
import { publishChange, publishProfileChange } from '../../realtime/publish';
import { createId } from '../../utils/ids';
import { recordAuditEvent } from '../audit/audit.service';
import type { RequestBody, ResponseBody } from '../serverModule';
import { resolveArchiveChange } from './archiving';
import { rethrowUnitError } from './constraintErrors';
import {
  deleteUnitRow,
  findReadableUnit,
  findUnit,
  insertMissingUnits,
  insertUnits,
  listUnitUserIds,
  updateUnitRow,
} from './units.repository';

async function recordUnitChange(
  context: MemberContext,
  event: Parameters<typeof recordAuditEvent>[1],
): Promise<void> {
  await recordAuditEvent(context, event);
  publishChange(context, 'allMembers', 'organization', 'lookups');
}

export async function requireReadableUnit(context: MemberContext, id: string): Promise<UnitRecord> {
  return requireFound(await findReadableUnit(context, id), `unit (${id})`);
}

/** The unit for a new record. An archived unit gives 404. */
export async function requireActiveUnit(
  scope: OrganizationScope,
  unitId: string,
): Promise<Tables['units']> {
  const unit = await findUnit(scope, unitId);
  return requireFound(unit?.archivedAt ? undefined : unit, `unitId (${unitId})`);
}

export function createUnit(
  context: MemberContext,
  id: string,
  { label, ownershipShare }: RequestBody<'createUnit'>,
): Promise<UnitRecord> {
  return runInTransaction(context, async context => {
    await insertUnits(context, [{ id, label, ownershipShare }]).catch(rethrowUnitError);
    await recordUnitChange(context, {
      action: 'organization.unit_created',
      recordId: id,
      params: { label },
    });
    return requireReadableUnit(context, id);
  });
}

export function createUnitRange(
  context: MemberContext,
  { firstLabel, lastLabel, ownershipShare }: RequestBody<'createUnitRange'>,
): Promise<ResponseBody<'createUnitRange'>> {
  const labels = expandUnitRange(firstLabel, lastLabel) ?? [];
  return runInTransaction(context, async context => {
    const createdCount = await insertMissingUnits(
      context,
      labels.map(label => ({ id: createId(), label, ownershipShare })),
    );
    if (createdCount > 0)
      await recordUnitChange(context, {
        action: 'organization.unit_range_created',
        params: { firstLabel, lastLabel },
      });
    return { createdCount, skippedCount: labels.length - createdCount };
  });
}

export function updateUnit(
  context: MemberContext,
  id: string,
  { isArchived, ...fields }: RequestBody<'updateUnit'>,
): Promise<UnitRecord> {
  return runInTransaction(context, async context => {
    const { event, archivedAt } = resolveArchiveChange(isArchived, context.clock);
    await updateUnitRow(context, id, { ...fields, archivedAt }).catch(rethrowUnitError);
    const unit = await requireReadableUnit(context, id);
    await recordUnitChange(context, {
      action: `organization.unit_${event}`,
      recordId: id,
      params: { label: unit.label },
    });
    publishProfileChange(context, { userIds: await listUnitUserIds(context, id) });
    return unit;
  });
}

export function deleteUnit(context: MemberContext, id: string): Promise<void> {
  return runInTransaction(context, async context => {
    const { label } = await requireReadableUnit(context, id);
    await deleteUnitRow(context, id).catch(rethrowUnitError);
    await recordUnitChange(context, { action: 'organization.unit_deleted', params: { label } });
  });
}
