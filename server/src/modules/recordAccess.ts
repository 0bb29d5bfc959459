import { hasPermission, type PermissionKey } from '@gatefold/contract';
import type { MemberContext } from '../context';

/** Requires the module to be enabled, its `read` permission, and its `canReadRecord` hook to agree. */
export async function canReadModuleRecord(
  context: MemberContext,
  module: PermissionKey,
  recordId: string,
): Promise<boolean> {
  if (!hasPermission(context.member, `${module}:read`)) return false;
  const serverModule = context.modules.find(({ key }) => key === module);
  return (await serverModule?.canReadRecord?.(context, recordId)) ?? false;
}
