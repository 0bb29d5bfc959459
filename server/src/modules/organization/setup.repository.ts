import type { SetupStep } from '@gatefold/contract';
import type { MemberContext } from '../../context';

type SetupProgress = Record<SetupStep, unknown> & { isSetupDismissed: boolean };

/** Each step has a truthy value once it is complete. */
export function getSetupProgress({
  database,
  organizationId,
  member,
}: MemberContext): Promise<SetupProgress> {
  const selectRows = (table: 'units' | 'locations') =>
    database.selectFrom(table).select('id').where('organizationId', '=', organizationId);
  const otherMembers = database
    .selectFrom('members')
    .select('id')
    .where('organizationId', '=', organizationId)
    .where('id', '!=', member.id)
    .where('status', '!=', 'removed');

  return database
    .selectFrom('organizations')
    .select(({ exists }) => [
      'isSetupDismissed',
      'onDutyPhone',
      exists(selectRows('units')).as('units'),
      exists(selectRows('locations')).as('locations'),
      exists(otherMembers).as('members'),
    ])
    .where('id', '=', organizationId)
    .executeTakeFirstOrThrow();
}
