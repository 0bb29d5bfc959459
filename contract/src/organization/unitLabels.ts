import { foldText } from '../core/text';

export const UNIT_RANGE_LIMIT = 1000;

/** A key whose binary order puts A-2 before A-10: each number is prefixed with its length. */
export function createNaturalSortKey(label: string): string {
  return foldText(label).replace(
    /0*(\d+)/g,
    (_, digits: string) => `${String(digits.length).padStart(2, '0')}${digits}`,
  );
}

/**
 * Every label from `firstLabel` to `lastLabel`, with the zero padding of `firstLabel`. Returns null
 * unless the labels differ in exactly one ascending number and span at most `UNIT_RANGE_LIMIT`.
 */
export function expandUnitRange(firstLabel: string, lastLabel: string): string[] | null {
  // The numbers are at the odd indexes.
  const firstParts = firstLabel.trim().split(/(\d+)/);
  const lastParts = lastLabel.trim().split(/(\d+)/);
  const [numberIndex = 0, ...otherIndexes] = firstParts.flatMap((part, index) =>
    foldText(part) === foldText(lastParts[index] ?? '') ? [] : index,
  );
  if (firstParts.length !== lastParts.length || otherIndexes.length > 0 || numberIndex % 2 === 0)
    return null;

  const firstDigits = firstParts[numberIndex] ?? '';
  const lastNumber = Number(lastParts[numberIndex]);
  const labelCount = lastNumber - Number(firstDigits) + 1;
  if (!Number.isSafeInteger(lastNumber) || labelCount < 2 || labelCount > UNIT_RANGE_LIMIT)
    return null;

  const prefix = firstParts.slice(0, numberIndex).join('');
  const suffix = firstParts.slice(numberIndex + 1).join('');
  return Array.from(
    { length: labelCount },
    (_, offset) =>
      prefix + String(Number(firstDigits) + offset).padStart(firstDigits.length, '0') + suffix,
  );
}
