import type { RealtimeEvents } from '@gatefold/contract';

const THROTTLE_INTERVAL_MS = 100;

export type ChangeEmitter = (
  rooms: readonly string[],
  change: RealtimeEvents['data.changed'],
) => void;

/**
 * A room gets a change at once, and all repeats within the interval as one event at its end.
 * Otherwise a busy gate would cost a message to every guard for every entry.
 */
export function throttleChanges(emitChange: ChangeEmitter): ChangeEmitter {
  /** For each change with an open interval: whether it was repeated, by room. */
  const intervals = new Map<string, Map<string, boolean>>();

  return function emitThrottledChange(rooms, change) {
    const key = `${change.organizationId} ${change.topics.join()}`;
    const repeatsByRoom = intervals.get(key) ?? new Map<string, boolean>();
    if (!intervals.has(key)) {
      intervals.set(key, repeatsByRoom);
      setTimeout(() => {
        intervals.delete(key);
        const repeatedRooms = [...repeatsByRoom.keys()].filter(room => repeatsByRoom.get(room));
        if (repeatedRooms.length > 0) emitThrottledChange(repeatedRooms, change);
      }, THROTTLE_INTERVAL_MS).unref();
    }
    emitChange(
      rooms.filter(room => !repeatsByRoom.has(room)),
      change,
    );
    for (const room of new Set(rooms)) repeatsByRoom.set(room, repeatsByRoom.has(room));
  };
}
