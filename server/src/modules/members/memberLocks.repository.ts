import type { Permission } from '@gatefold/contract';
import type { OrganizationScope } from '../../context';
import type { Tables } from '../../database/tables';
import { requireFound } from '../../http/ApiError';
import { listRecipients } from '../notifications/recipients.repository';

/** Serializes a change to the member's records with other such changes, and with their deactivation. */
export function lockMember(
  { database, organizationId }: OrganizationScope,
  id: string,
): Promise<Pick<Tables['members'], 'status'> | undefined> {
  return database
    .selectFrom('members')
    .select('status')
    .where('organizationId', '=', organizationId)
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirst();
}

/** True for an active member who holds `permission`, where null admits any role. An unknown `id` gives 404. */
export async function lockEligibleMember(
  scope: OrganizationScope,
  id: string,
  permission: Permission | null,
): Promise<boolean> {
  const { status } = requireFound(await lockMember(scope, id), `member (${id})`);
  if (status !== 'active') return false;
  return !permission || (await listRecipients(scope, { permission, memberIds: [id] })).length > 0;
}
