import type { Role } from '@gatefold/contract';
import type { MemberContext } from '../../context';
import { isDuplicateKeyError } from '../../database/errors';
import { ApiError } from '../../http/ApiError';
import type { RequestBody } from '../serverModule';
import { assertHoldsPermissions } from './grants';
import { insertRoles } from './roles.repository';

export async function createRole(
  context: MemberContext,
  id: string,
  { name, permissions }: RequestBody<'createRole'>,
): Promise<Role> {
  assertHoldsPermissions(context, permissions);
  const role = { id, key: null, name, permissions };
  try {
    await insertRoles(context, [role], context.clock.now());
  } catch (error) {
    if (!isDuplicateKeyError(error, 'roles_name')) throw error;
    throw new ApiError('role_name_taken', `name (${name}) belongs to another role`, {
      path: 'name',
    });
  }
  return role;
}
