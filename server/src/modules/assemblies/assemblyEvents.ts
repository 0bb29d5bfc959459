import type { assembliesContract, MessageParams } from '@gatefold/contract';
import type { MemberContext, OrganizationContext } from '../../context';
import { publishChange } from '../../realtime/publish';
import { recordAuditEvent } from '../audit/audit.service';
import { notifyMembers } from '../notifications/notifications.service';
import type { AssemblyRow } from './assemblies.tables';
import { listRepresentativeIds } from './representatives.repository';

export type AssemblyHeading = Pick<AssemblyRow, 'id' | 'title' | 'scheduledAt'>;
type Contract = typeof assembliesContract;

export function publishAssemblyChange(context: OrganizationContext): void {
  publishChange(context, { permissions: ['assemblies:read'] }, 'assemblies');
}

export function recordAssemblyEvent(
  context: MemberContext,
  { id, title }: AssemblyHeading,
  event: Contract['auditEvents'][number],
  params: MessageParams = {},
): Promise<void> {
  return recordAuditEvent(context, {
    action: `assemblies.${event}`,
    recordId: id,
    params: { title, ...params },
  });
}

/** Notifies the owners and proxies, except the member who made the change. */
export async function notifyRepresentatives(
  context: OrganizationContext & { member?: { id: string } },
  { id, title, scheduledAt }: AssemblyHeading,
  event: Contract['notificationEvents'][number],
  params: MessageParams = {},
): Promise<void> {
  await notifyMembers(
    context,
    {
      permission: 'assemblies:read',
      memberIds: await listRepresentativeIds(context, id),
      exceptMemberId: context.member?.id,
    },
    {
      type: `assemblies.${event}`,
      recordId: event === 'cancelled' ? undefined : id,
      params: { title, scheduledAt: scheduledAt.toISOString(), ...params },
    },
  );
}

export async function recordAssemblyTransition(
  context: MemberContext,
  assembly: AssemblyHeading,
  event: 'scheduled' | 'opened' | 'closed' | 'cancelled',
): Promise<void> {
  await recordAssemblyEvent(context, assembly, event);
  await notifyRepresentatives(context, assembly, event);
  publishAssemblyChange(context);
}
