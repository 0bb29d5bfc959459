import { hasPermission, type MemberRecord, type Page } from '@gatefold/contract';
import type { MemberContext } from '../../context';
import { requireFound } from '../../http/ApiError';
import { groupBy } from '../../utils/collections';
import { listAllRoles } from '../organization/roles.repository';
import type { RequestQuery, ResponseBody } from '../serverModule';
import { countDeletionRequests } from './deletion/deletion.repository';
import { countMembers, listMemberPage } from './directory.repository';
import { buildJoinUrl } from './inviteCodes';
import { listLocationLinks, listUnitLinks } from './memberLinks.repository';
import { canManageMember } from './memberRules';
import { findMember } from './members.repository';
import type { CurrentMemberRow } from './members.tables';

/** The only source of member responses, so it alone decides who sees an invite code. */
async function buildMemberRecords(
  context: MemberContext,
  rows: readonly CurrentMemberRow[],
): Promise<MemberRecord[]> {
  if (rows.length === 0) return [];
  const memberIds = rows.map(row => row.id);
  const [roles, unitLinks, locationLinks] = await Promise.all([
    listAllRoles(context),
    listUnitLinks(context, { memberIds }),
    listLocationLinks(context, memberIds),
  ]);
  const unitsByMemberId = groupBy(unitLinks, link => link.memberId);
  const locationsByMemberId = groupBy(locationLinks, link => link.memberId);

  return rows.map(row => {
    const role = roles.find(({ id }) => id === row.roleId);
    const isManageable = canManageMember(context, row.status, role);
    const inviteCode = isManageable ? row.inviteCode : null;
    return {
      ...row,
      role: role ?? null,
      units: unitsByMemberId.get(row.id) ?? [],
      locations: locationsByMemberId.get(row.id) ?? [],
      isManageable,
      inviteCode,
      inviteUrl: inviteCode && buildJoinUrl(context, inviteCode),
    };
  });
}

export async function listMembers(
  context: MemberContext,
  filter: RequestQuery<'listMembers'>,
): Promise<Page<MemberRecord>> {
  const page = await listMemberPage(context, filter);
  return { ...page, items: await buildMemberRecords(context, page.items) };
}

export async function getMember(context: MemberContext, id: string): Promise<MemberRecord> {
  const row = await findMember(context, id);
  const [member] = await buildMemberRecords(context, row ? [row] : []);
  return requireFound(member, 'member');
}

export async function countVisibleDeletionRequests(context: MemberContext): Promise<number> {
  return hasPermission(context.member, 'members:admin') ? countDeletionRequests(context) : 0;
}

export async function getMemberCounts(
  context: MemberContext,
  roleId: string | undefined,
): Promise<ResponseBody<'getMemberCounts'>> {
  const [pending, active, invited, suspended, deletionRequests] = await Promise.all([
    countMembers(context, { roleId, status: 'pending' }),
    countMembers(context, { roleId, status: 'active' }),
    countMembers(context, { roleId, status: 'invited' }),
    countMembers(context, { roleId, status: 'suspended' }),
    countVisibleDeletionRequests(context),
  ]);
  return { pending, active, invited, suspended, deletionRequests };
}
