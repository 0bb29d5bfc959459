import type { LocalServer } from '../startLocalServer';
import { seedAccess } from './access';
import { seedAccounting } from './accounting';
import { seedAnnouncements } from './announcements';
import { seedAssemblies } from './assemblies';
import { seedAttendance } from './attendance';
import { seedDeliveries } from './deliveries';
import { seedGate } from './gate';
import { seedIncidents } from './incidents';
import { seedIntegrations } from './integrations';
import { seedMaintenance } from './maintenance';
import { seedMembers } from './members';
import { seedMessages } from './messages';
import { seedNotifications } from './notifications';
import { seedOrganization } from './organization';
import { seedReservations } from './reservations';
import { seedRounds } from './rounds';
import { createSampleContext, type SampleContext } from './sampleContext';
import { seedSos } from './sos';
import { seedVendors } from './vendors';
import { seedVisitors } from './visitors';

/** In dependency order. */
const SEED_STEPS: ((context: SampleContext) => Promise<void>)[] = [
  seedOrganization,
  seedMembers,
  seedVisitors,
  seedAccess,
  seedIntegrations,
  seedGate,
  seedDeliveries,
  seedReservations,
  seedVendors,
  seedMaintenance,
  seedAnnouncements,
  seedMessages,
  seedAccounting,
  seedAssemblies,
  seedRounds,
  seedIncidents,
  seedAttendance,
  seedSos,
  seedNotifications,
];

export async function seedSampleData(server: LocalServer): Promise<SampleContext> {
  const context = await createSampleContext(server);
  for (const seedModule of SEED_STEPS) {
    server.clock.setTime(null);
    await seedModule(context);
  }
  server.clock.setTime(null);
  // The steps moved the clock back into time that the search index already covered.
  await server.database.deleteFrom('searchCoverage').execute();
  await server.runDueJobs();
  return context;
}
