import { createId } from '../../../utils/ids';

export type ImportUnit = { id: string; label: string; archivedAt: Date | null; isNew?: boolean };

/** The primary level of the Unicode Collation Algorithm, which the unique index on `label` also uses. */
const labelCollator = new Intl.Collator('en', { sensitivity: 'base' });

/** "A 3", "A-3" and "A3" are one label. A separator between digits stays, so "1-11" is not "11-1". */
function normalizeSeparators(label: string): string {
  return label.replace(/[ \u2010-\u2015\u2212-]+/g, '-').replace(/(?<=\p{L})-|-(?=\p{L})/gu, '');
}

/** Maps each of `labels` to the first equal value of `knownLabels`, or else of `labels`. */
function matchLabels(
  knownLabels: readonly string[],
  labels: readonly string[],
  createKey: (label: string) => string,
): Map<string, string> {
  const entries = [...knownLabels, ...labels].map(label => ({ label, key: createKey(label) }));
  const matches = new Map<string, string>();
  let match: (typeof entries)[number] | undefined;
  // The sort is stable, so a known label precedes the labels that equal it.
  for (const entry of entries.sort((first, second) =>
    labelCollator.compare(first.key, second.key),
  )) {
    if (!match || labelCollator.compare(match.key, entry.key) !== 0) match = entry;
    matches.set(entry.label, match.label);
  }
  return matches;
}

/** Maps each label to its closest stored unit, or to a new unit that takes the first spelling. */
export function matchUnits(
  storedUnits: readonly ImportUnit[],
  labels: readonly string[],
): Map<string, ImportUnit> {
  const unitsByLabel = new Map(storedUnits.map(unit => [unit.label, unit]));
  const unknownLabels = [...new Set(labels)].filter(label => !unitsByLabel.has(label));
  const matchMaps = [(label: string) => label, normalizeSeparators].map(createKey =>
    matchLabels([...unitsByLabel.keys()], unknownLabels, createKey),
  );
  for (const label of unknownLabels) {
    const unit = matchMaps
      .map(matches => unitsByLabel.get(matches.get(label) ?? label))
      .find(Boolean);
    unitsByLabel.set(label, unit ?? { id: createId(), label, archivedAt: null, isNew: true });
  }
  return unitsByLabel;
}
