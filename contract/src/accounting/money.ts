import * as z from 'zod';
import { createIssue } from '../core/schemas';

const SHARE_SCALE = 6;

/** A positive `DECIMAL(12,2)`. */
export const amountSchema = z
  .string()
  .refine(
    text => /^\d{1,10}\.\d\d$/.test(text) && /[1-9]/.test(text),
    createIssue('invalid_amount', 'must be from 0.01 to 9999999999.99, with two decimals'),
  );

function parseScaledInteger(decimal: string, scale: number): bigint {
  const [integerPart = '', fractionPart = ''] = decimal.split('.');
  return BigInt(integerPart + fractionPart.padEnd(scale, '0'));
}

export function parseCents(amount: string): bigint {
  return parseScaledInteger(amount, 2);
}

/** A decimal ownership share as an integer number of millionths. */
export function parseShare(share: string): bigint {
  return parseScaledInteger(share, SHARE_SCALE);
}

function serializeScaledInteger(value: bigint, scale: number): string {
  const digits = String(value < 0n ? -value : value).padStart(scale + 1, '0');
  return `${value < 0n ? '-' : ''}${digits.slice(0, -scale)}.${digits.slice(-scale)}`;
}

/** The decimal string of the API and the database: "-1250.50". */
export function serializeCents(cents: bigint): string {
  return serializeScaledInteger(cents, 2);
}

/** Without trailing zeros. */
export function serializeShare(millionths: bigint): string {
  return serializeScaledInteger(millionths, SHARE_SCALE).replace(/\.?0+$/, '');
}

export function sumIntegers(values: readonly bigint[]): bigint {
  return values.reduce((sum, value) => sum + value, 0n);
}

/** For display: "−1,250.50". English and Mexican Spanish use the same separators. */
export function formatAmount(amount: string): string {
  return amount.replace(/\B(?=(\d{3})+\.)/g, ',').replace('-', '−');
}

/**
 * Splits `totalCents` in proportion to the positive decimal `shares` by the largest remainder
 * method, so the parts sum to the total. Among equal remainders, the lowest index gets the cent.
 */
export function splitByShare(totalCents: bigint, shares: readonly string[]): bigint[] {
  const weights = shares.map(parseShare);
  const totalWeight = sumIntegers(weights);
  const parts = weights.map((weight, index) => ({
    index,
    cents: (totalCents * weight) / totalWeight,
    remainder: (totalCents * weight) % totalWeight,
  }));
  const unassignedCents = Number(totalCents - sumIntegers(parts.map(part => part.cents)));
  const rankedParts = [...parts].sort(
    (first, second) => Number(second.remainder - first.remainder) || first.index - second.index,
  );
  for (const part of rankedParts.slice(0, unassignedCents)) part.cents += 1n;
  return parts.map(part => part.cents);
}
