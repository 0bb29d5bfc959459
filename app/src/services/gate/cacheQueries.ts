import { normalizeDenylistValue, normalizePlate, type DenylistEntry } from '@gatefold/contract';
import { weakMapMemoize } from '@reduxjs/toolkit';

type Visitor = Partial<Record<'visitorName' | 'plate' | 'unitLabel' | 'code', string | null>>;

const indexDenylist = weakMapMemoize(
  (denylist: readonly DenylistEntry[]) =>
    new Map(
      denylist.map(({ kind, value, note }) => [
        `${kind}:${normalizeDenylistValue(kind, value)}`,
        note,
      ]),
    ),
);

/** The note of the entry that lists the visitor's name or plate. Null without a match. */
export function findDenylistNote(
  denylist: readonly DenylistEntry[],
  { visitorName, plate }: Visitor,
): string | null {
  const notesByKey = indexDenylist(denylist);
  return (
    notesByKey.get(`name:${normalizeDenylistValue('name', visitorName ?? '')}`) ??
    notesByKey.get(`plate:${normalizeDenylistValue('plate', plate ?? '')}`) ??
    null
  );
}

const getSearchText = weakMapMemoize(({ visitorName, plate, unitLabel }: Visitor) =>
  [visitorName, plate, unitLabel].map(text => normalizePlate(text ?? '')).join(' '),
);

/** Matches the name, plate or unit, ignoring letter case, accents and separators. */
export function searchVisitors<Item extends Visitor>(visitors: Item[], search: string): Item[] {
  const term = normalizePlate(search);
  return term
    ? visitors.filter(visitor => visitor.code === term || getSearchText(visitor).includes(term))
    : visitors;
}
