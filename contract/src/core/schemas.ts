import * as z from 'zod';

/** Options for `refine` that report the stable error `code`. */
export function createIssue(
  code: string,
  message: string,
  path: string[] = [],
): { message: string; path: string[]; params: { code: string } } {
  return { message, path, params: { code } };
}

export const idSchema = z.guid().toLowerCase();

/** A client-made id, which makes a create request safe to repeat. */
export const clientIdShape = { id: idSchema.optional() };

// With the `u` flag, the surrogate range matches lone surrogates only.
// eslint-disable-next-line no-control-regex
const INVALID_CHARACTERS = /[\u0000-\u0008\u000b-\u001f\u007f\ud800-\udfff]/u;

function constrainText(schema: z.ZodString, maximumLength: number): z.ZodString {
  return schema
    .trim()
    .normalize()
    .max(maximumLength)
    .refine(
      text => !INVALID_CHARACTERS.test(text),
      createIssue('invalid_characters', 'must not contain control characters or lone surrogates'),
    );
}

const singleLineSchema = z.string().overwrite(text => text.replace(/\s+/g, ' '));
const multilineSchema = z.string().overwrite(text => text.replace(/\r\n?/g, '\n'));

/** Required single-line text, trimmed, with runs of white space collapsed. */
export function createTextSchema(maximumLength: number): z.ZodString {
  return constrainText(singleLineSchema, maximumLength).min(1);
}

export function createMultilineTextSchema(maximumLength: number): z.ZodString {
  return constrainText(multilineSchema, maximumLength).min(1);
}

/** Makes a string field optional: blank text and null give null, and an absent key stays absent. */
export function allowBlank<Output>(
  schema: z.ZodType<Output, string>,
): z.ZodOptional<z.ZodType<Output | null, string | null>> {
  return z
    .string()
    .nullable()
    .transform(text => (text?.trim() ? text : null))
    .pipe(schema.nullable())
    .optional();
}

export const nameSchema = createTextSchema(120);

export const searchSchema = constrainText(singleLineSchema, 120).optional();

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, { abort: true })
  .refine(
    email => z.regexes.html5Email.test(email) && /@.+\./.test(email),
    createIssue('invalid_email', 'must be an e-mail address'),
  );

/** Digits with an optional leading plus sign. Spaces, dots, hyphens and parentheses are dropped. */
export const phoneSchema = z
  .string()
  .overwrite(text => text.replace(/[\s().\u2010-\u2015\u202a-\u202e/-]/g, ''))
  .refine(
    phone => /^\+?\d{2,15}$/.test(phone),
    createIssue('invalid_phone', 'must have 2 to 15 digits'),
  );

const isYearInRange = (text: string): boolean => text >= '1970' && text < '2200';
const yearRangeIssue = createIssue('date_out_of_range', 'year must be from 1970 to 2199');

/** An ISO 8601 string on the wire and in the app, a `Date` on the server. */
export const instantSchema = z.codec(
  z.iso.datetime({ offset: true }).refine(isYearInRange, yearRangeIssue),
  z.date(),
  { decode: text => new Date(text), encode: date => date.toISOString() },
);

export const dateSchema = z.iso.date().refine(isYearInRange, yearRangeIssue);

export const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

/** ISO weekday numbers, from 1 (Monday) to 7 (Sunday), sorted and without repeats. */
export const weekdaysSchema = z
  .array(z.int().min(1).max(7))
  .min(1)
  .overwrite(weekdays => [...new Set(weekdays)].sort());

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const booleanQuerySchema = z.union([z.boolean(), z.stringbool()]);

export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];
