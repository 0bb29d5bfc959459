import type { AreaSlot } from '@gatefold/contract';

/** UTC ISO 8601 instants, which compare as strings. */
export type SlotRange = Pick<AreaSlot, 'start' | 'end'>;

export function containsSlot(range: SlotRange | undefined, slot: SlotRange): boolean {
  return range !== undefined && range.start <= slot.start && slot.end <= range.end;
}

/**
 * The selection after a press on `slot`. An unselected slot extends it, or starts a new one if the
 * extension would not be bookable. A selected slot shortens it.
 */
export function toggleSlot(
  slots: readonly AreaSlot[],
  range: SlotRange | undefined,
  { start, end }: SlotRange,
  maxSlotCount: number | null,
): SlotRange | undefined {
  if (!range) return { start, end };
  if (start === range.start) return end === range.end ? undefined : { start: end, end: range.end };
  if (end === range.end) return { start: range.start, end: start };

  const candidate = start < range.start ? { start, end: range.end } : { start: range.start, end };
  const candidateSlots = slots.filter(slot => containsSlot(candidate, slot));
  const isBookable =
    candidateSlots.length <= (maxSlotCount ?? Infinity) &&
    candidateSlots.every(slot => slot.available);
  return isBookable ? candidate : { start, end };
}
