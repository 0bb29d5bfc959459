import {
  addMilliseconds,
  HOUR_MS,
  type AssemblyRecord,
  type HomeSummaryRecord,
  type Quorum,
} from '@gatefold/contract';
import type { MemberContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { ApiError, requireFound } from '../../http/ApiError';
import { requirePermission } from '../../http/requirePermission';
import { deleteRecordNotifications } from '../notifications/recordNotifications.repository';
import type { RequestBody } from '../serverModule';
import {
  deleteAssemblyRow,
  findAssembly,
  insertAssembly,
  listUnclosedAssemblies,
  lockAssembly,
  updateAssemblyRow,
} from './assemblies.repository';
import type { AssemblyRow } from './assemblies.tables';
import {
  notifyRepresentatives,
  publishAssemblyChange,
  recordAssemblyEvent,
  recordAssemblyTransition,
} from './assemblyEvents';
import {
  assertNotClosed,
  assertOpen,
  lockUnclosedAssembly,
  requireVotingUnits,
} from './assemblyGuards';
import { listMotions } from './motions.repository';
import { buildMotions, closeMotion } from './motions.service';
import { openAssembly } from './openAssembly';
import { insertUnitSnapshots, listUnitGroups } from './presences.repository';
import { scheduleReminder } from './reminderJob';
import { listRepresentatives } from './representatives.repository';
import { calculateQuorum } from './tally';

/** Home keeps showing an assembly that starts late for this long. */
const LATE_START_LIMIT_MS = 6 * HOUR_MS;

async function getQuorum(context: MemberContext, assembly: AssemblyRow): Promise<Quorum> {
  if (assembly.finalQuorum) return JSON.parse(assembly.finalQuorum);
  return calculateQuorum(await listUnitGroups(context, assembly.id), assembly);
}

async function getParticipation(
  context: MemberContext,
  { id, status }: AssemblyRow,
): Promise<Pick<AssemblyRecord, 'representedUnits' | 'isAttending' | 'motions'>> {
  const [motionRows, representedUnits] = await Promise.all([
    listMotions(context, id),
    status === 'closed' ? [] : listRepresentatives(context, id, { memberId: context.member.id }),
  ]);
  return {
    representedUnits,
    isAttending: representedUnits.some(unit => unit.isAttending),
    motions: await buildMotions(context, motionRows, representedUnits),
  };
}

export async function findAssemblyDetail(
  context: MemberContext,
  id: string,
): Promise<AssemblyRecord | undefined> {
  const assembly = await findAssembly(context, id);
  if (!assembly) return undefined;
  const [quorum, participation] = await Promise.all([
    getQuorum(context, assembly),
    getParticipation(context, assembly),
  ]);
  return { ...assembly, ...participation, quorum };
}

export async function getAssembly(context: MemberContext, id: string): Promise<AssemblyRecord> {
  return requireFound(await findAssemblyDetail(context, id), `assembly (${id})`);
}

export async function getNextAssembly(
  context: MemberContext,
): Promise<HomeSummaryRecord['assemblies']> {
  const earliestStart = addMilliseconds(context.clock.now(), -LATE_START_LIMIT_MS);
  const assemblies = await listUnclosedAssemblies(context);
  const assembly =
    assemblies.find(({ status }) => status === 'open') ??
    assemblies.find(({ scheduledAt }) => scheduledAt >= earliestStart);
  if (!assembly) return undefined;
  const [representative] = await listRepresentatives(context, assembly.id, {
    memberId: context.member.id,
  });
  return representative && { ...assembly, isAttending: representative.isAttending };
}

export async function createAssembly(
  context: MemberContext,
  id: string,
  body: RequestBody<'createAssembly'>,
): Promise<AssemblyRecord> {
  const assembly = {
    quorumPercent: 0,
    isWeighted: false,
    ...body,
    id,
    status: 'scheduled' as const,
  };
  await runInTransaction(context, async context => {
    await insertAssembly(context, assembly);
    await requireVotingUnits(context, assembly);
    await scheduleReminder(context, assembly);
    await recordAssemblyTransition(context, assembly, 'scheduled');
  });
  return getAssembly(context, id);
}

function assertNotStarted({ id, status }: AssemblyRow): void {
  if (status !== 'scheduled')
    throw new ApiError('assembly_started', `assembly (${id}) has status ${status}`);
}

async function editAssembly(
  context: MemberContext,
  stored: AssemblyRow,
  fields: Omit<RequestBody<'updateAssembly'>, 'status'>,
): Promise<AssemblyRow> {
  assertNotClosed(stored);
  const assembly = { ...stored, ...fields };
  if (
    assembly.isWeighted !== stored.isWeighted ||
    assembly.quorumPercent !== stored.quorumPercent
  ) {
    assertNotStarted(stored);
    await requireVotingUnits(context, assembly);
  }
  await updateAssemblyRow(context, stored.id, fields);
  await recordAssemblyEvent(context, assembly, 'updated');

  const hasNewTime = assembly.scheduledAt.getTime() !== stored.scheduledAt.getTime();
  if (hasNewTime) await scheduleReminder(context, assembly);
  if (hasNewTime || assembly.venue !== stored.venue)
    await notifyRepresentatives(context, assembly, 'rescheduled');
  publishAssemblyChange(context);
  return assembly;
}

/** Stores the results, units and quorum, so that no later change to units or owners alters the minutes. */
async function closeAssembly(context: MemberContext, assembly: AssemblyRow): Promise<void> {
  assertOpen(assembly);
  for (const motion of await listMotions(context, assembly.id)) {
    if (motion.status === 'voting') await closeMotion(context, assembly, motion);
  }
  await insertUnitSnapshots(context, assembly.id);
  await updateAssemblyRow(context, assembly.id, {
    status: 'closed',
    closedAt: context.clock.now(),
    finalQuorum: JSON.stringify(await getQuorum(context, assembly)),
  });
  await recordAssemblyTransition(context, assembly, 'closed');
}

export async function updateAssembly(
  context: MemberContext,
  id: string,
  { status, ...fields }: RequestBody<'updateAssembly'>,
): Promise<AssemblyRecord> {
  if (status) requirePermission(context, 'assemblies:admin', `status (${status})`);
  await runInTransaction(context, async context => {
    let assembly = requireFound(await lockAssembly(context, id), `assembly (${id})`);
    if (Object.keys(fields).length > 0) assembly = await editAssembly(context, assembly, fields);
    if (status === assembly.status) return;
    if (status === 'scheduled') assertNotStarted(assembly);
    if (status === 'open') await openAssembly(context, assembly);
    if (status === 'closed') await closeAssembly(context, assembly);
  });
  return getAssembly(context, id);
}

export function cancelAssembly(context: MemberContext, id: string): Promise<void> {
  return runInTransaction(context, async context => {
    const assembly = await lockUnclosedAssembly(context, id);
    assertNotStarted(assembly);
    await recordAssemblyTransition(context, assembly, 'cancelled');
    await deleteRecordNotifications(context, [id]);
    await deleteAssemblyRow(context, id);
  });
}
