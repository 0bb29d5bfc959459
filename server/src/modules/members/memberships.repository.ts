import type { MembershipRecord, MemberStatus } from '@gatefold/contract';
import type { Database } from '../../database/tables';
import { getOrganization } from '../organization/organization.repository';
import { findRole } from '../organization/roles.repository';
import { listMemberLocations, listMemberUnits } from './memberLinks.repository';

type MemberSummary = Pick<MembershipRecord, 'id' | 'organizationId' | 'status'> & {
  roleId: string | null;
};

async function loadMembership(
  database: Database,
  member: MemberSummary,
): Promise<MembershipRecord> {
  const scope = { database, organizationId: member.organizationId };
  const organization = await getOrganization(scope);
  if (member.status !== 'active' || !member.roleId) {
    return {
      ...member,
      organization: { ...organization, onDutyPhone: null },
      role: null,
      units: [],
      locations: [],
    };
  }
  const [role = null, units, locations] = await Promise.all([
    findRole(scope, member.roleId),
    listMemberUnits(scope, member.id),
    listMemberLocations(scope, member.id),
  ]);
  return { ...member, organization, role, units, locations };
}

export async function listMemberships(
  database: Database,
  userId: string,
): Promise<MembershipRecord[]> {
  const members = await database
    .selectFrom('members')
    .select(['id', 'organizationId', 'status', 'roleId'])
    .where('userId', '=', userId)
    .$narrowType<{ status: MemberStatus }>()
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  return Promise.all(members.map(member => loadMembership(database, member)));
}
