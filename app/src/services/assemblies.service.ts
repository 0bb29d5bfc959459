import type { AssemblyUnit } from '@gatefold/contract';
import { createListHook, createMutationHook, createQueryHook } from './api.hooks';
import { useRuntime } from './RuntimeContext';

export const useAssemblies = createListHook('listAssemblies');
export const useAssembly = createQueryHook('getAssembly');
export const useCreateAssembly = createMutationHook('createAssembly');
export const useUpdateAssembly = createMutationHook('updateAssembly');
export const useCancelAssembly = createMutationHook('cancelAssembly');

export const useAssemblyUnits = createListHook('listAssemblyUnits');
export const useSetAssemblyAttendance = createMutationHook('setAssemblyAttendance');
export const useSetUnitPresence = createMutationHook('setUnitPresence');
export const useProxyCandidates = createListHook('listProxyCandidates');
export const useSetProxy = createMutationHook('setProxy');

export const useMotion = createQueryHook('getMotion');
export const useCreateMotion = createMutationHook('createMotion');
export const useUpdateMotion = createMutationHook('updateMotion');
export const useDeleteMotion = createMutationHook('deleteMotion');
export const useCastVote = createMutationHook('castVote');

/** The returned function loads every page of an assembly's units, for the minutes. */
export function useLoadAssemblyUnits(): (assemblyId: string) => Promise<AssemblyUnit[]> {
  const { api } = useRuntime();
  return async id => {
    const units: AssemblyUnit[] = [];
    let cursor: string | undefined;
    do {
      const page = await api.call('listAssemblyUnits', {
        params: { id },
        query: { limit: 200, cursor },
      });
      units.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    return units;
  };
}
