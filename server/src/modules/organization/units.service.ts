import type { UnitRecord } from '@gatefold/contract';
import type { MemberContext, OrganizationScope } from '../../context';
import { isDuplicateKeyError } from '../../database/errors';
import type { Tables } from '../../database/tables';
import { ApiError, requireFound } from '../../http/ApiError';
import type { RequestBody } from '../serverModule';
import { findUnit, insertUnits } from './units.repository';

export async function createUnit(
  context: MemberContext,
  id: string,
  { label }: RequestBody<'createUnit'>,
): Promise<UnitRecord> {
  try {
    await insertUnits(context, [{ id, label }]);
  } catch (error) {
    if (!isDuplicateKeyError(error, 'units_label')) throw error;
    throw new ApiError('unit_label_taken', `label (${label}) belongs to another unit`, {
      path: 'label',
    });
  }
  return { id, label };
}

/** The unit for a new record. An archived unit gives 404. */
export async function requireActiveUnit(
  scope: OrganizationScope,
  unitId: string,
): Promise<Tables['units']> {
  const unit = await findUnit(scope, unitId);
  return requireFound(unit?.archivedAt ? undefined : unit, `unitId (${unitId})`);
}
