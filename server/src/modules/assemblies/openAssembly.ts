import type { MemberContext } from '../../context';
import { updateAssemblyRow } from './assemblies.repository';
import type { AssemblyRow } from './assemblies.tables';
import { recordAssemblyTransition } from './assemblyEvents';
import { assertNotClosed, requireVotingUnits } from './assemblyGuards';

export async function openAssembly(context: MemberContext, assembly: AssemblyRow): Promise<void> {
  assertNotClosed(assembly);
  await requireVotingUnits(context, assembly);
  await updateAssemblyRow(context, assembly.id, { status: 'open', openedAt: context.clock.now() });
  await recordAssemblyTransition(context, assembly, 'opened');
}
