import { isDuplicateKeyError } from '../../database/errors';
import { ApiError } from '../../http/ApiError';
import { getErrorCode } from '../../utils/errors';

// Foreign keys decide what is in use, so the check covers every module and cannot race.
const isReferencedRowError = (error: unknown): boolean =>
  getErrorCode(error) === 'ER_ROW_IS_REFERENCED_2';

export function rethrowUnitError(error: unknown): never {
  if (isDuplicateKeyError(error, 'units_label'))
    throw new ApiError('unit_label_taken', 'label belongs to another unit', { path: 'label' });
  if (isReferencedRowError(error))
    throw new ApiError('unit_in_use', 'Members or records refer to the unit');
  throw error;
}

export function rethrowRoleError(error: unknown): never {
  if (isDuplicateKeyError(error, 'roles_name'))
    throw new ApiError('role_name_taken', 'name belongs to another role', { path: 'name' });
  if (isReferencedRowError(error))
    throw new ApiError('role_in_use', 'Members or records refer to the role');
  throw error;
}
