import type {
  AuditAction,
  MemberRecord,
  MemberStatus,
  MemberUnit,
  UnitAssignment,
} from '@gatefold/contract';
import type { MemberContext } from '../../context';
import { ApiError, requireFound } from '../../http/ApiError';
import { recordAuditEvent } from '../audit/audit.service';
import { notifyMembers } from '../notifications/notifications.service';
import type { RequestBody } from '../serverModule';
import { reopenOrphanedAlerts } from '../sos/sosDispatch.service';
import { updateHostPasses } from '../visitors/visitors.service';
import { getMember } from './directory.service';
import { updateInvitation } from './invitations.service';
import { changeMembers, publishMembershipChange } from './memberChanges';
import { replaceMemberLocations, replaceMemberUnits } from './memberLinks.service';
import {
  assertAdministratorRemains,
  requireGrantableRole,
  requireManageableMember,
} from './memberRules';
import { findMember, updateMemberRow } from './members.repository';
import type { CurrentMemberRow } from './members.tables';
import { endMembership, runDeactivationHooks } from './memberships.service';

const REMOVAL_ACTIONS: Record<MemberStatus, AuditAction> = {
  invited: 'members.invitation_cancelled',
  pending: 'members.rejected',
  active: 'members.removed',
  suspended: 'members.removed',
};

async function changeRole(
  context: MemberContext,
  member: CurrentMemberRow,
  roleId: string,
): Promise<void> {
  await requireGrantableRole(context, roleId);
  await updateMemberRow(context, member.id, { roleId });
  await reopenOrphanedAlerts(context);
  if (member.roleId)
    await recordAuditEvent(context, { action: 'members.role_changed', subjectMemberId: member.id });
}

async function changeStatus(
  context: MemberContext,
  member: CurrentMemberRow,
  status: 'active' | 'suspended',
): Promise<void> {
  const { id } = member;
  if (member.status === 'invited')
    throw new ApiError('member_not_joined', `member (${id}) has not accepted the invitation`);
  if (member.status === 'pending' && status === 'suspended')
    throw new ApiError('state_conflict', `member (${id}) is pending and cannot be suspended`);
  if (!member.roleId)
    throw new ApiError('required', `roleId is required to approve member (${id})`, {
      path: 'roleId',
    });

  await updateMemberRow(context, id, { status, joinNote: null });
  let action: AuditAction = 'members.reactivated';
  if (status === 'suspended') {
    action = 'members.suspended';
    await runDeactivationHooks(context, id, status);
  } else if (member.status === 'pending') {
    action = 'members.approved';
    await notifyMembers(context, { permission: null, memberIds: [id] }, { type: action });
  } else {
    // Marks the passes as changed, so that gates learn that their host is active again.
    await updateHostPasses(context, { hostMemberId: id }, {});
  }
  await recordAuditEvent(context, { action, subjectMemberId: id });
}

async function changeUnits(
  context: MemberContext,
  memberId: string,
  units: readonly UnitAssignment[],
): Promise<void> {
  const { assignedUnits, unassignedUnits } = await replaceMemberUnits(context, memberId, units);
  const createEvent = (action: AuditAction, { unitId, label }: MemberUnit) => ({
    action,
    recordId: unitId,
    subjectMemberId: memberId,
    params: { label },
  });
  await recordAuditEvent(
    context,
    ...unassignedUnits.map(unit => createEvent('members.unit_unassigned', unit)),
    ...assignedUnits.map(unit => createEvent('members.unit_assigned', unit)),
  );
}

/** Call it inside `changeMembers`, with the result of `requireManageableMember`. */
export async function applyMemberChanges(
  context: MemberContext,
  member: CurrentMemberRow,
  changes: RequestBody<'updateMember'>,
): Promise<void> {
  const { roleId, status, units, locationIds } = changes;
  const isRoleChanged = roleId !== undefined && roleId !== member.roleId;
  const isStatusChanged = status !== undefined && status !== member.status;

  if (isRoleChanged) await changeRole(context, member, roleId);
  await updateInvitation(context, member, changes);
  if (units) await changeUnits(context, member.id, units);
  if (locationIds && (await replaceMemberLocations(context, member.id, locationIds)))
    await recordAuditEvent(context, {
      action: 'members.locations_changed',
      subjectMemberId: member.id,
    });
  if (isStatusChanged)
    await changeStatus(context, { ...member, roleId: roleId ?? member.roleId }, status);
  if (isStatusChanged || (isRoleChanged && member.status === 'active'))
    await assertAdministratorRemains(context);
  publishMembershipChange(context, member);
}

export function updateMember(
  context: MemberContext,
  id: string,
  changes: RequestBody<'updateMember'>,
): Promise<MemberRecord> {
  return changeMembers(context, async context => {
    await applyMemberChanges(context, await requireManageableMember(context, id), changes);
    return getMember(context, id);
  });
}

/** Skips a member who is no longer pending, so a repeat has no effect. */
export function approveMembers(
  context: MemberContext,
  { memberIds }: RequestBody<'approveMembers'>,
): Promise<void> {
  return changeMembers(context, async context => {
    for (const id of memberIds) {
      if (requireFound(await findMember(context, id), `member (${id})`).status !== 'pending')
        continue;
      const member = await requireManageableMember(context, id);
      await applyMemberChanges(context, member, { status: 'active' });
    }
  });
}

export function removeMember(context: MemberContext, id: string): Promise<void> {
  return changeMembers(context, async context => {
    const member = await requireManageableMember(context, id);
    await endMembership(context, member);
    if (member.status === 'active') await assertAdministratorRemains(context);
    await recordAuditEvent(context, {
      action: REMOVAL_ACTIONS[member.status],
      subjectMemberId: id,
    });
  });
}
