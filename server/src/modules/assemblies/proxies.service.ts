import type { MemberContext, OrganizationContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { ApiError } from '../../http/ApiError';
import { listMemberOptions } from '../lookups/lookups.repository';
import { lockEligibleMember } from '../members/memberLocks.repository';
import { notifyMembers } from '../notifications/notifications.service';
import { requireActiveUnit } from '../organization/units.service';
import type { RequestQuery, ResponseBody } from '../serverModule';
import { listUnclosedAssemblies, lockAssembly } from './assemblies.repository';
import { lockUnclosedAssembly } from './assemblyGuards';
import { refreshPresences } from './presences.service';
import {
  deleteAttendee,
  deleteProxies,
  insertProxy,
  isUnitOwner,
  listDependentUnitIds,
  listRepresentatives,
} from './representatives.repository';

/** Only an owner can name a proxy, so any other caller finds nobody. */
export async function listProxyCandidates(
  context: MemberContext,
  filter: RequestQuery<'listProxyCandidates'>,
): Promise<ResponseBody<'listProxyCandidates'>> {
  if (!(await isUnitOwner(context, context.member.id))) return { items: [], nextCursor: null };
  const page = await listMemberOptions(context, { ...filter, permission: 'assemblies:read' });
  return { ...page, items: page.items.filter(({ id }) => id !== context.member.id) };
}

export function setProxy(
  context: MemberContext,
  assemblyId: string,
  unitId: string,
  memberId: string | null,
): Promise<void> {
  return runInTransaction(context, async context => {
    const { title } = await lockUnclosedAssembly(context, assemblyId);
    const { label } = await requireActiveUnit(context, unitId);
    const representatives = await listRepresentatives(context, assemblyId, { unitIds: [unitId] });
    const findCapacity = (id: string | null): string | undefined =>
      representatives.find(representative => representative.memberId === id)?.capacity;
    if (findCapacity(context.member.id) !== 'owner')
      throw new ApiError('permission_denied', `The caller does not own unit (${unitId})`);
    if (findCapacity(memberId) === 'proxy') return;

    await deleteProxies(context, { assemblyId, unitId });
    if (memberId) {
      if (
        findCapacity(memberId) === 'owner' ||
        !(await lockEligibleMember(context, memberId, 'assemblies:read'))
      ) {
        throw new ApiError(
          'invalid_proxy',
          `memberId (${memberId}) must be an active member with assemblies:read who does not own the unit`,
          { path: 'memberId' },
        );
      }
      await insertProxy(context, {
        assemblyId,
        unitId,
        memberId,
        grantorMemberId: context.member.id,
      });
      await notifyMembers(
        context,
        { permission: 'assemblies:read', memberIds: [memberId] },
        { type: 'assemblies.proxy_granted', recordId: assemblyId, params: { title, label } },
      );
    }
    await refreshPresences(context, assemblyId, [unitId]);
  });
}

async function updateUnclosedAssemblies(
  context: OrganizationContext,
  updateAssembly: (assemblyId: string) => Promise<void>,
): Promise<void> {
  for (const { id } of await listUnclosedAssemblies(context)) {
    const assembly = await lockAssembly(context, id);
    if (assembly && assembly.status !== 'closed') await updateAssembly(id);
  }
}

export function handleOwnershipEnd(
  context: OrganizationContext,
  memberId: string,
  unitId: string,
): Promise<void> {
  return updateUnclosedAssemblies(context, async assemblyId => {
    await deleteProxies(context, { assemblyId, unitId, grantorMemberId: memberId });
    await refreshPresences(context, assemblyId, [unitId]);
  });
}

export function handleMemberDeactivation(
  context: OrganizationContext,
  memberId: string,
): Promise<void> {
  return updateUnclosedAssemblies(context, async assemblyId => {
    const unitIds = await listDependentUnitIds(context, assemblyId, memberId);
    await deleteAttendee(context, assemblyId, memberId);
    await deleteProxies(context, { assemblyId, memberId });
    await deleteProxies(context, { assemblyId, grantorMemberId: memberId });
    await refreshPresences(context, assemblyId, unitIds);
  });
}
