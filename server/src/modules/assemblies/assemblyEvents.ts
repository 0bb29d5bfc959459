import {
  addMilliseconds,
  DAY_MS,
  instantSchema,
  type assembliesContract,
  type MessageParams,
} from '@gatefold/contract';
import * as z from 'zod';
import type { MemberContext, OrganizationContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { defineJob } from '../../jobs/defineJob';
import { enqueueJob } from '../../jobs/enqueueJob';
import { publishChange } from '../../realtime/publish';
import { recordAuditEvent } from '../audit/audit.service';
import { notifyMembers } from '../notifications/notifications.service';
import { getOrganization } from '../organization/organization.repository';
import { lockAssembly, updateAssemblyRow } from './assemblies.repository';
import type { AssemblyRow } from './assemblies.tables';
import { listRepresentativeIds } from './representatives.repository';

export type AssemblyHeading = Pick<AssemblyRow, 'id' | 'title' | 'scheduledAt'>;
type Contract = typeof assembliesContract;

const getReminderTime = (scheduledAt: Date): Date => addMilliseconds(scheduledAt, -DAY_MS);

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

export const reminderJob = defineJob({
  type: 'assemblies.send_reminder',
  queue: 'default',
  payloadSchema: z.object({
    organizationId: z.string(),
    assemblyId: z.string(),
    scheduledAt: instantSchema,
  }),
  run: ({ organizationId, assemblyId, scheduledAt }, serverContext) =>
    runInTransaction({ ...serverContext, organizationId }, async context => {
      const assembly = await lockAssembly(context, assemblyId);
      if (
        assembly?.status !== 'scheduled' ||
        assembly.scheduledAt.getTime() !== scheduledAt.getTime()
      )
        return;
      const now = context.clock.now();
      const isSent =
        assembly.remindedAt !== null && assembly.remindedAt >= getReminderTime(scheduledAt);
      const { modules } = await getOrganization(context);
      if (isSent || scheduledAt < now || !modules.includes('assemblies')) return;
      await updateAssemblyRow(context, assemblyId, { remindedAt: now });
      await notifyRepresentatives(context, assembly, 'reminder');
    }),
});

export async function scheduleReminder(
  context: OrganizationContext,
  { id, scheduledAt }: AssemblyHeading,
): Promise<void> {
  const runAt = getReminderTime(scheduledAt);
  if (runAt <= context.clock.now()) return;
  await enqueueJob(
    context,
    reminderJob,
    {
      organizationId: context.organizationId,
      assemblyId: id,
      scheduledAt: scheduledAt.toISOString(),
    },
    { runAt },
  );
}
