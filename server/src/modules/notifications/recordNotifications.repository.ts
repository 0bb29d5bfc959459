import type { MessageParams } from '@gatefold/contract';
import type { OrganizationScope } from '../../context';

export async function deleteRecordNotifications(
  { database, organizationId }: OrganizationScope,
  recordIds: readonly string[],
): Promise<void> {
  if (recordIds.length === 0) return;
  await database
    .deleteFrom('notifications')
    .where('organizationId', '=', organizationId)
    .where('recordId', 'in', recordIds)
    .execute();
}

export async function updateRecordNotifications(
  { database, organizationId }: OrganizationScope,
  recordId: string,
  params: MessageParams,
): Promise<void> {
  await database
    .updateTable('notifications')
    .set({ params: JSON.stringify(params) })
    .where('organizationId', '=', organizationId)
    .where('recordId', '=', recordId)
    .execute();
}
