import type { OrganizationScope } from '../../../context';
import { countRowsUpToLimit } from '../../../database/queries';

export function countDeletionRequests({
  database,
  organizationId,
}: OrganizationScope): Promise<number> {
  return countRowsUpToLimit(
    database,
    database
      .selectFrom('users')
      .innerJoin('members', 'members.userId', 'users.id')
      .where('deletionRequestedAt', 'is not', null)
      .where('organizationId', '=', organizationId),
  );
}
