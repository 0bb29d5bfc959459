import type { AuditAction } from '@gatefold/contract';
import type { OrganizationScope } from '../../context';

// A removal resets the member's status and deletes their links. The audit log keeps their history.

/** False for a person who was only invited, or whose request to join was never approved. */
export async function wasMemberAdmitted(
  { database, organizationId }: OrganizationScope,
  memberId: string,
): Promise<boolean> {
  const event = await database
    .selectFrom('auditEvents')
    .select('id')
    .where('organizationId', '=', organizationId)
    .where(({ and, or }) =>
      or([
        and({ action: 'members.approved', subjectMemberId: memberId }),
        and({ action: 'organization.created', actorMemberId: memberId }),
      ]),
    )
    .limit(1)
    .executeTakeFirst();
  return event !== undefined;
}

/** The `action` events that concern the member. */
export function listSubjectEvents(
  { database, organizationId }: OrganizationScope,
  subjectMemberId: string,
  action: AuditAction,
): Promise<{ recordId: string | null; createdAt: Date }[]> {
  return database
    .selectFrom('auditEvents')
    .select(['recordId', 'createdAt'])
    .where(({ and }) => and({ organizationId, subjectMemberId, action }))
    .execute();
}
