import * as z from 'zod';
import { amountSchema, parseCents, serializeCents } from './money';

const CURRENCY_AFFIXES = /^([A-Z]{3}|[A-Z]{0,3}\s?[$€£¥])\s*|\s*([A-Z]{3}|[$€£¥])$/g;
const AMBIGUOUS_PATTERN = /^([1-9]\d{0,2})[.,](\d{3})$/;
// The groups are the integer part, its thousands separator, the decimal separator and the fraction.
const AMOUNT_PATTERN = /^(\d*|[1-9]\d{0,2}([.,'\s])\d{3}(?:\2\d{3})*)(?:([.,])(\d{0,2}))?$/;

/**
 * Converts an amount as people type it, with either decimal separator, to the API's decimal string.
 * One separator before three digits could be of either kind, so the issue offers both readings.
 */
export const typedAmountSchema = z
  .string()
  .trim()
  .min(1)
  .max(40)
  .transform((text, context) => {
    const numberText = text.replace(CURRENCY_AFFIXES, '');
    const [, leadingDigits, trailingDigits] = AMBIGUOUS_PATTERN.exec(numberText) ?? [];
    if (trailingDigits) {
      context.addIssue({
        code: 'custom',
        message: 'must not end in one separator and three digits',
        params: {
          code: 'ambiguous_amount',
          integerReading: `${leadingDigits}${trailingDigits}.00`,
          decimalReading: `${leadingDigits}.${trailingDigits.replace(/0$/, '')}`,
        },
      });
      return z.NEVER;
    }

    const [isMatch, integerPart = '', thousandsSeparator, decimalSeparator, fractionPart = ''] =
      AMOUNT_PATTERN.exec(numberText) ?? [];
    // `amountSchema` rejects the text that is passed on unconverted.
    if (!isMatch || (thousandsSeparator && thousandsSeparator === decimalSeparator)) return text;
    return serializeCents(parseCents(`${integerPart.replace(/\D/g, '')}.${fractionPart}`));
  })
  .pipe(amountSchema);
