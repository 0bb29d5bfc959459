import { isPermissionGranted, isResponderRole, type Role } from '@gatefold/contract';
import type { MemberContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { ApiError, requireFound } from '../../http/ApiError';
import { publishChange, publishProfileChange } from '../../realtime/publish';
import { recordAuditEvent } from '../audit/audit.service';
import type { RequestBody } from '../serverModule';
import { reopenOrphanedAlerts } from '../sos/sosDispatch.service';
import { rethrowRoleError } from './constraintErrors';
import { assertHoldsPermissions } from './grants';
import { deleteRoleRow, insertRoles, lockRole, updateRoleRow } from './roles.repository';

async function recordRoleChange(
  context: MemberContext,
  event: 'created' | 'updated' | 'deleted',
  { id, name }: Role,
): Promise<void> {
  await recordAuditEvent(context, {
    action: `organization.role_${event}`,
    recordId: id,
    params: { name },
  });
  publishChange(context, { permissions: ['organization:read', 'members:read'] }, 'organization');
}

async function lockEditableRole(context: MemberContext, id: string): Promise<Role> {
  const role = requireFound(await lockRole(context, id), `role (${id})`);
  assertHoldsPermissions(context, role.permissions);
  if (role.key === 'administrator')
    throw new ApiError('role_not_editable', 'The administrator role cannot be changed');
  return role;
}

export function createRole(
  context: MemberContext,
  id: string,
  { name, permissions }: RequestBody<'createRole'>,
): Promise<Role> {
  return runInTransaction(context, async context => {
    assertHoldsPermissions(context, permissions);
    const role = { id, key: null, name, permissions };
    await insertRoles(context, [role], context.clock.now()).catch(rethrowRoleError);
    await recordRoleChange(context, 'created', role);
    return role;
  });
}

export function updateRole(
  context: MemberContext,
  id: string,
  changes: RequestBody<'updateRole'>,
): Promise<Role> {
  return runInTransaction(context, async context => {
    const storedRole = await lockEditableRole(context, id);
    const role = { ...storedRole, ...changes };
    assertHoldsPermissions(context, role.permissions);
    if (role.key && role.name !== storedRole.name)
      throw new ApiError('role_not_editable', `The built-in role ${role.key} cannot be renamed`);
    if (isResponderRole(role) && !isPermissionGranted(role.permissions, 'sos:write'))
      throw new ApiError(
        'sos_permission_required',
        `permissions of the ${role.key} role must include sos:write`,
        { path: 'permissions' },
      );

    await updateRoleRow(context, role).catch(rethrowRoleError);
    await reopenOrphanedAlerts(context);
    await recordRoleChange(context, 'updated', role);
    publishProfileChange(context, { organizationId: context.organizationId });
    return role;
  });
}

export function deleteRole(context: MemberContext, id: string): Promise<void> {
  return runInTransaction(context, async context => {
    const role = await lockEditableRole(context, id);
    if (role.key)
      throw new ApiError('role_not_editable', `The built-in role ${role.key} cannot be deleted`);
    await deleteRoleRow(context, id).catch(rethrowRoleError);
    await recordRoleChange(context, 'deleted', role);
  });
}
