import { createId } from '../../../utils/ids';

export type ImportUnit = { id: string; label: string; archivedAt: Date | null; isNew?: boolean };

/** The primary level of the Unicode Collation Algorithm, which the unique index on `label` also uses. */
const labelCollator = new Intl.Collator('en', { sensitivity: 'base' });

/** Word processors replace a hyphen with a dash. */
const restoreHyphens = (label: string): string => label.replace(/[\u2010-\u2015\u2212]/g, '-');

const compareUnits = (first: ImportUnit, second: ImportUnit): number =>
  labelCollator.compare(restoreHyphens(first.label), restoreHyphens(second.label));

/** Maps each label to its stored unit, or to a new unit that takes the first spelling. */
export function matchUnits(
  storedUnits: readonly ImportUnit[],
  labels: readonly string[],
): Map<string, ImportUnit> {
  const unitsByLabel = new Map(storedUnits.map(unit => [unit.label, unit]));
  const candidates = [...new Set(labels)]
    .filter(label => !unitsByLabel.has(label))
    .map(label => ({ id: createId(), label, archivedAt: null, isNew: true }));

  let matchedUnit: ImportUnit | undefined;
  // The sort is stable, so a stored unit precedes the candidates that equal it.
  for (const unit of [...storedUnits, ...candidates].sort(compareUnits)) {
    if (!matchedUnit || compareUnits(matchedUnit, unit) !== 0) matchedUnit = unit;
    if (unit.isNew) unitsByLabel.set(unit.label, matchedUnit);
  }
  return unitsByLabel;
}
