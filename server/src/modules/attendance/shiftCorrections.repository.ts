import type { ShiftRecord } from '@gatefold/contract';
import type { OrganizationScope } from '../../context';
import type { Tables } from '../../database/tables';

export function listCorrections(
  { database, organizationId }: OrganizationScope,
  shiftId: string,
): Promise<ShiftRecord['corrections']> {
  return database
    .selectFrom('shiftCorrections as corrections')
    .innerJoin('members', 'members.id', 'corrections.authorMemberId')
    .selectAll('corrections')
    .select('fullName as authorName')
    .where('corrections.organizationId', '=', organizationId)
    .where('shiftId', '=', shiftId)
    .orderBy('corrections.createdAt')
    .orderBy('corrections.id')
    .execute();
}

export async function insertCorrection(
  { database, organizationId }: OrganizationScope,
  correction: Omit<Tables['shiftCorrections'], 'organizationId'>,
): Promise<void> {
  await database
    .insertInto('shiftCorrections')
    .values({ ...correction, organizationId })
    .execute();
}

/** A reason is free text about the member, which can name them. */
export async function eraseCorrectionReasons(
  { database, organizationId }: OrganizationScope,
  memberId: string,
): Promise<void> {
  const shiftIds = database
    .selectFrom('shifts')
    .select('id')
    .where(({ and }) => and({ organizationId, memberId }));
  await database
    .updateTable('shiftCorrections')
    .set({ reason: null })
    .where('organizationId', '=', organizationId)
    .where('shiftId', 'in', shiftIds)
    .execute();
}
