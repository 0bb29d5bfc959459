import * as z from 'zod';
import { clientIdShape, createTextSchema, idSchema } from '../core/schemas';
import { foldText } from '../core/text';

export const unitLabelSchema = createTextSchema(60);

export const createUnitSchema = z.object({ ...clientIdShape, label: unitLabelSchema });

export const unitSchema = z.object({ id: idSchema, label: z.string() });
export type UnitRecord = z.output<typeof unitSchema>;

/** A key whose binary order puts A-2 before A-10: each number is prefixed with its length. */
export function createNaturalSortKey(label: string): string {
  return foldText(label).replace(
    /0*(\d+)/g,
    (_, digits: string) => `${String(digits.length).padStart(2, '0')}${digits}`,
  );
}
