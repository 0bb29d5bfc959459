import { hasPermission, type Permission } from '@gatefold/contract';
import type { MemberContext } from '../context';
import { ApiError } from './ApiError';

/** For the part of a request, named by `subject`, that needs more than the route's own permission. */
export function requirePermission(
  { member }: MemberContext,
  permission: Permission,
  subject: string,
): void {
  if (!hasPermission(member, permission))
    throw new ApiError('permission_denied', `${subject} requires ${permission}`);
}
