import { isPermissionGranted } from '@gatefold/contract';
import type { OrganizationScope } from '../../context';
import { prepareQuery, type Placeholders } from '../../database/prepareQuery';
import { listAllRoles } from '../organization/roles.repository';
import type { SosAlertRow } from './sos.tables';

type ResponderFilter = { organizationId: string; roleIds: string[]; senderId: string };

const queryMemberCounts = prepareQuery(
  (database, { organizationId, roleIds, senderId }: Placeholders<ResponderFilter>) =>
    database
      .selectFrom('members')
      .select(({ fn }) => ['roleId', fn.countAll<number>().as('memberCount')])
      .where('organizationId', '=', organizationId)
      .where('roleId', 'in', roleIds)
      .where('status', '=', 'active')
      .where('id', '!=', senderId)
      .groupBy('roleId'),
);

/** The sender is no responder, and an administrator is not security staff. */
export async function summarizeResponders(
  scope: OrganizationScope,
  senderId: string,
): Promise<Pick<SosAlertRow, 'responderCount' | 'hasSecurityStaff'>> {
  // The list is never empty, because the built-in roles keep `sos:write`.
  const roles = (await listAllRoles(scope)).filter(role =>
    isPermissionGranted(role.permissions, 'sos:write'),
  );
  const { rows } = await queryMemberCounts(scope.database, {
    organizationId: scope.organizationId,
    roleIds: roles.map(role => role.id),
    senderId,
  });
  return {
    responderCount: rows.reduce((total, row) => total + row.memberCount, 0),
    hasSecurityStaff: roles.some(
      ({ id, permissions }) =>
        !isPermissionGranted(permissions, 'organization:admin') &&
        rows.some(row => row.roleId === id),
    ),
  };
}
