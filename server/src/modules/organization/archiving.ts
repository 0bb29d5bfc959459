import type { Clock } from '../../context';

type ArchiveChange = { event: 'updated' | 'archived' | 'restored'; archivedAt?: Date | null };

/** Maps the `isArchived` field of an update to its audit event and its column value. */
export function resolveArchiveChange(isArchived: boolean | undefined, clock: Clock): ArchiveChange {
  if (isArchived === undefined) return { event: 'updated' };
  return isArchived
    ? { event: 'archived', archivedAt: clock.now() }
    : { event: 'restored', archivedAt: null };
}
