import {
  createIssue,
  emailSchema,
  foldText,
  listFieldErrors,
  nameSchema,
  phoneSchema,
  unitLabelSchema,
  type BuiltInRoleKey,
  type ErrorCode,
  type ImportColumn,
  type ImportError,
  type MessageParams,
  type OrganizationType,
  type Role,
  type UnitRelation,
} from '@gatefold/contract';
import * as z from 'zod';
import type { TableRow } from './readTable';
import { findRelation, findRoleKey } from './vocabulary';

const REPORTED_VALUE_LENGTH = 80;

/** Spreadsheets mark a number as text with an apostrophe, or add a decimal zero to it. */
const numberCellSchema = z
  .string()
  .overwrite(text => text.replace(/^'(?=[+\d])/, '').replace(/^(\+?\d+)[.,]0$/, '$1'));

const unitCellSchema = numberCellSchema.pipe(unitLabelSchema);

const phoneCellSchema = numberCellSchema
  .refine(
    text => !/^\d+([.,]00|([.,]\d+)?e\+\d+)$/i.test(text),
    createIssue('import_number_formatted', 'must not have decimals or an exponent'),
  )
  .overwrite(text => (/^\d{1,3}(,\d{3})+$/.test(text) ? text.replaceAll(',', '') : text))
  .pipe(phoneSchema);

/** A valid row. `relation` is undefined where the row does not state one. */
export type Entry = TableRow & {
  unitLabel: string | null;
  fullName: string | null;
  email: string | null;
  phone: string | null;
  role: Role;
  relation: UnitRelation | undefined;
};

export function createCellError(
  { row, cells }: TableRow,
  column: ImportColumn,
  code: ErrorCode,
  params?: MessageParams,
): ImportError {
  return { row, column, code, params, value: cells[column].slice(0, REPORTED_VALUE_LENGTH) };
}

export function createEntryParser(
  roles: readonly Role[],
  organizationType: OrganizationType,
): (tableRow: TableRow) => Entry | ImportError[] {
  const rolesByName = new Map(roles.map(role => [foldText(role.name), role]));
  const findBuiltInRole = (key: BuiltInRoleKey | undefined): Role | undefined =>
    roles.find(role => role.key === key);

  /** A role cell that is blank, or names a relation such as "tenant", gives the default role. */
  function resolveRole(text: string, relation: UnitRelation | undefined): Role | undefined {
    const namedRole = rolesByName.get(foldText(text)) ?? findBuiltInRole(findRoleKey(text));
    if (namedRole || (text && !findRelation(text))) return namedRole;
    if (relation === 'owner') return findBuiltInRole('owner');
    return findBuiltInRole(organizationType === 'residential' ? 'resident' : 'employee');
  }

  return function parseEntry(tableRow) {
    const { cells } = tableRow;
    const errors: ImportError[] = [];

    function parseCell(column: ImportColumn, schema: z.ZodType<string, string>): string | null {
      if (!cells[column]) return null;
      const result = schema.safeParse(cells[column]);
      const [error] = listFieldErrors(result.error?.issues ?? [], cells[column]);
      if (error)
        errors.push(createCellError(tableRow, column, error.code as ErrorCode, error.params));
      return result.data ?? null;
    }

    const values = {
      unitLabel: parseCell('unit', unitCellSchema),
      fullName: parseCell('name', nameSchema),
      email: parseCell('email', emailSchema),
      phone: parseCell('phone', phoneCellSchema),
      relation: findRelation(cells.relation || cells.role),
    };
    const role = resolveRole(cells.role, values.relation);
    if (!cells.name && !cells.email && (cells.phone || !cells.unit))
      errors.push(createCellError(tableRow, 'name', 'required'));
    if (!role) errors.push(createCellError(tableRow, 'role', 'import_role_unknown'));
    if (cells.relation && !values.relation)
      errors.push(createCellError(tableRow, 'relation', 'import_relation_unknown'));
    return role && errors.length === 0 ? { ...tableRow, ...values, role } : errors;
  };
}
