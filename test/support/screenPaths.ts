import { readdirSync, readFileSync } from 'node:fs';

const SCREENS_DIRECTORY = new URL('../../app/src/screens/', import.meta.url);

const TABLES_BY_PARAM = {
  announcementId: 'announcements',
  areaId: 'areas',
  assemblyId: 'assemblies',
  chargeId: 'recurringCharges',
  credentialId: 'credentials',
  deliveryId: 'deliveries',
  entryId: 'ledgerEntries',
  incidentId: 'incidents',
  integrationId: 'integrations',
  locationId: 'locations',
  memberId: 'members',
  motionId: 'motions',
  passId: 'passes',
  reportId: 'paymentReports',
  reservationId: 'reservations',
  roleId: 'roles',
  routeId: 'roundRoutes',
  runId: 'roundRuns',
  shiftId: 'shifts',
  sosAlertId: 'sosAlerts',
  threadId: 'messageThreads',
  ticketId: 'maintenanceTickets',
  unitId: 'units',
  vendorId: 'vendors',
};

/** Read from the source, because the module files import React Native. */
export const screenPathTemplates = readdirSync(SCREENS_DIRECTORY, { recursive: true })
  .filter(name => /\.module\.tsx?$/.test(name))
  .flatMap(
    name =>
      readFileSync(new URL(name, SCREENS_DIRECTORY), 'utf8').match(/(?<=\bpath: ')[^']*/g) ?? [],
  );

/** The path of every screen by its template, with a record of the sample community in each parameter. */
export async function resolveScreenPaths(database, organizationId) {
  const idsByParam = {};
  for (const name of new Set(
    screenPathTemplates.flatMap(template => template.match(/(?<=:)\w+/g) ?? []),
  )) {
    if (!TABLES_BY_PARAM[name])
      throw new Error(`TABLES_BY_PARAM has no entry for the path parameter ${name}`);
    const rows = await database
      .selectFrom(TABLES_BY_PARAM[name])
      .select('id')
      .where('organizationId', '=', organizationId)
      .orderBy('id')
      .execute();
    idsByParam[name] = rows[Math.floor(rows.length / 2)].id;
  }
  return Object.fromEntries(
    screenPathTemplates.map(template => [
      template,
      template.replace(/:(\w+)\??/g, (_, name) => idsByParam[name]),
    ]),
  );
}
