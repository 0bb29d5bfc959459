import {
  foldText,
  type BuiltInRoleKey,
  type ImportColumn,
  type UnitRelation,
} from '@gatefold/contract';

const TERM_LENGTH_LIMIT = 100;

/** Surname columns are appended to `name`. */
export type TableColumn = ImportColumn | 'surname';

/** Ignores letter case, accents, punctuation, spaces and remarks in parentheses. */
function normalizeTerm(text: string): string {
  return foldText(text.slice(0, TERM_LENGTH_LIMIT).normalize('NFKC')).replace(
    /\([^)]*\)|[^\p{L}\p{N}]/gu,
    '',
  );
}

function createTermLookup<Value extends string>(
  termsByValue: Record<Value, string>,
): (text: string) => Value | undefined {
  const valuesByTerm = new Map(
    (Object.keys(termsByValue) as Value[]).flatMap(value =>
      [value, ...termsByValue[value].split(',')].map(term => [normalizeTerm(term), value] as const),
    ),
  );
  return text => valuesByTerm.get(normalizeTerm(text));
}

const OWNER_TERMS =
  'property owner, co-owner, landlord, propietario, propietaria, copropietario, copropietaria, dueño, dueña, condómino, condómina';

export const findColumn = createTermLookup<TableColumn>({
  unit: `unit number, unit no, apartment, apt, flat, house, lot, department, space, unidad, número de unidad,
    domicilio, departamento, depto, dpto, apartamento, casa, vivienda, lote, espacio`,
  name: 'full name, first name, given name, nombre, nombres, nombre completo, nombre y apellidos',
  surname: 'last name, family name, apellido, apellidos, apellido paterno, apellido materno',
  email: 'email address, mail, correo, correo electrónico, dirección de correo',
  phone: `phone number, telephone, mobile, mobile phone, cell, cell phone, tel, teléfono,
    número de teléfono, teléfono celular, teléfono móvil, celular, cel, móvil`,
  role: 'rol, perfil',
  relation: 'relationship, relación, vínculo',
});

export const findRelation = createTermLookup<UnitRelation>({
  owner: OWNER_TERMS,
  tenant: 'renter, inquilino, inquilina, arrendatario, arrendataria',
  household:
    'household member, family, family member, familiar, familia, hogar, miembro del hogar, habitante',
});

export const findRoleKey = createTermLookup<BuiltInRoleKey>({
  administrator: 'admin, administrador, administradora',
  owner: OWNER_TERMS,
  resident: 'residente',
  employee: 'staff, empleado, empleada, personal',
  security:
    'guard, security guard, security personnel, seguridad, personal de seguridad, guardia, vigilante',
  supervisor: 'supervisora',
});
