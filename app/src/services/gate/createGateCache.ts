import { gateSnapshotSchema, type GatePass } from '@gatefold/contract';
import {
  gateCacheStateSchema,
  selectGateCache,
  updateGate,
  type GateCacheState,
} from '@store/gate.slice';
import { createPersistedValue } from '../persistedValue';
import type { RuntimeCore } from '../runtime.types';

/** Android cannot read a stored value over 2 MB. A partition reaches that at about 4,000 passes. */
const PARTITION_COUNT = 16;

export type GateCache = {
  restoreCache(): Promise<void>;
  clearCache(): Promise<void>;
  /** Applies at once, and resolves when stored. Without `isFull`, the other cached passes stay. */
  saveCache(state: GateCacheState, passes: readonly GatePass[], isFull?: boolean): Promise<void>;
  findPass(code: string): GatePass | undefined;
  listPasses(): GatePass[];
};

function getPartitionIndex(code: string): number {
  return [...code].reduce((sum, character) => sum + character.charCodeAt(0), 0) % PARTITION_COUNT;
}

export function createGateCache({ device, store }: RuntimeCore): GateCache {
  const storedState = createPersistedValue(device, {
    name: 'gate',
    version: 1,
    schema: gateCacheStateSchema,
  });
  const partitions = Array.from({ length: PARTITION_COUNT }, (_, index) => ({
    passesByCode: new Map<string, GatePass>(),
    storedPasses: createPersistedValue(device, {
      name: `gate.passes.${index}`,
      version: 1,
      schema: gateSnapshotSchema.shape.passes,
    }),
  }));
  const isCacheActive = (): boolean => selectGateCache(store.getState()) !== undefined;

  async function saveCache(
    state: GateCacheState | null,
    passes: readonly GatePass[],
    isFull = false,
  ): Promise<void> {
    const additions = partitions.map((): GatePass[] => []);
    for (const pass of passes) additions[getPartitionIndex(pass.code)]?.push(pass);

    const writes = partitions.map(({ passesByCode, storedPasses }, index) => {
      // Use is final, so a snapshot that predates an entry on this device must not undo it.
      const newPasses = (additions[index] ?? []).map(pass => {
        const cachedPass = passesByCode.get(pass.code);
        return cachedPass?.id === pass.id && cachedPass.status === 'used' ? cachedPass : pass;
      });
      if (!isFull && newPasses.length === 0) return undefined;
      if (isFull) passesByCode.clear();
      for (const pass of newPasses) passesByCode.set(pass.code, pass);
      return storedPasses.save(passesByCode.size > 0 ? [...passesByCode.values()] : undefined);
    });
    store.dispatch(updateGate({ cache: state }));
    // With a full storage, the gate still works from memory.
    await Promise.all([...writes, storedState.save(state ?? undefined)]).catch(
      device.crashReporter.reportError,
    );
  }

  return {
    saveCache,
    clearCache: () => saveCache(null, [], true),
    async restoreCache() {
      const cache = await storedState.load();
      if (!cache) return;
      for (const { passesByCode, storedPasses } of partitions)
        for (const pass of (await storedPasses.load()) ?? []) passesByCode.set(pass.code, pass);
      store.dispatch(updateGate({ cache }));
    },
    findPass: code =>
      isCacheActive() ? partitions[getPartitionIndex(code)]?.passesByCode.get(code) : undefined,
    listPasses: () =>
      isCacheActive() ? partitions.flatMap(({ passesByCode }) => [...passesByCode.values()]) : [],
  };
}
