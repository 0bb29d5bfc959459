import { addMilliseconds, DAY_MS, instantSchema } from '@gatefold/contract';
import * as z from 'zod';
import type { OrganizationContext } from '../../context';
import { enqueueJob } from '../../jobs/enqueueJob';
import { defineOrganizationJob } from '../../jobs/organizationJobs';
import { isModuleEnabled } from '../organization/enabledModules.repository';
import { lockAssembly, updateAssemblyRow } from './assemblies.repository';
import { notifyRepresentatives, type AssemblyHeading } from './assemblyEvents';

const getReminderTime = (scheduledAt: Date): Date => addMilliseconds(scheduledAt, -DAY_MS);

export const reminderJob = defineOrganizationJob({
  type: 'assemblies.send_reminder',
  payloadSchema: z.object({
    organizationId: z.string(),
    assemblyId: z.string(),
    scheduledAt: instantSchema,
  }),
  async run({ assemblyId, scheduledAt }, context) {
    const assembly = await lockAssembly(context, assemblyId);
    if (
      assembly?.status !== 'scheduled' ||
      assembly.scheduledAt.getTime() !== scheduledAt.getTime()
    )
      return;
    const now = context.clock.now();
    const isSent =
      assembly.remindedAt !== null && assembly.remindedAt >= getReminderTime(scheduledAt);
    if (isSent || scheduledAt < now || !(await isModuleEnabled(context, 'assemblies'))) return;
    await updateAssemblyRow(context, assemblyId, { remindedAt: now });
    await notifyRepresentatives(context, assembly, 'reminder');
  },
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
