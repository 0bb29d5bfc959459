import { createNaturalSortKey } from '@gatefold/contract';
import type { Insertable } from 'kysely';
import type { OrganizationScope } from '../../context';
import { insertRows } from '../../database/queries';
import type { Tables } from '../../database/tables';

type UnitRow = Tables['units'];

export function insertUnits(
  { database, organizationId }: OrganizationScope,
  units: readonly Omit<Insertable<UnitRow>, 'organizationId' | 'sortKey'>[],
): Promise<void> {
  return insertRows(
    database,
    'units',
    units.map(unit => ({ ...unit, organizationId, sortKey: createNaturalSortKey(unit.label) })),
  );
}

export function findUnit(
  { database, organizationId }: OrganizationScope,
  id: string,
): Promise<UnitRow | undefined> {
  return database
    .selectFrom('units')
    .selectAll()
    .where('organizationId', '=', organizationId)
    .where('id', '=', id)
    .executeTakeFirst();
}
