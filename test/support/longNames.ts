import { sql } from 'kysely';

const SURNAMES = ' Castañeda de la Peña Villaseñor';

const SUFFIXES = [
  ['organizations', 'name', ' Residencial y Club Campestre del Valle'],
  ['users', 'fullName', SURNAMES],
  ['members', 'fullName', SURNAMES],
  ['passes', 'visitorName', SURNAMES],
  ['accessRequests', 'visitorName', SURNAMES],
  ['units', 'label', ' Torre Jacarandas'],
  ['locations', 'name', ' del acceso poniente'],
  ['areas', 'name', ' de la casa club principal'],
  ['vendors', 'name', ' Servicios Integrales, S.A. de C.V.'],
  ['roundRoutes', 'name', ' y estacionamiento de visitas'],
];

/** Lengthens every name of the kinds that screens show most. */
export async function lengthenNames(database) {
  for (const [table, column, suffix] of SUFFIXES) {
    await database
      .updateTable(table)
      .set({ [column]: sql`concat(${sql.ref(column)}, ${suffix})` })
      .where(column, 'is not', null)
      .execute();
  }
}
