import { HOUR_MS } from '@gatefold/contract';
import { addDays, getLocalDate, getZonedInstant } from '@gatefold/server/utils/calendar';
import type { LocalServer } from '../startLocalServer';
import { createSampleOrganizations, type SampleOrganizations } from './sampleOrganizations';

const ORGANIZATION_AGE_DAYS = 200;

/** Sample data goes through the API. To record the past, set `server.clock` before the call. */
export type SampleContext = SampleOrganizations & {
  server: LocalServer;
  timeZone: string;
  /** The date `dayOffset` days from today. */
  getDate(dayOffset: number): string;
  /** The ISO 8601 instant at `timeOfDay` on that date. */
  getInstant(dayOffset: number, timeOfDay: string): string;
  /** Sets the server's clock to `durationMs` before the real time. */
  rewindClock(durationMs: number): void;
  /** As `rewindClock`, but maps each day before today onto 08:00 to 20:00, preserving the order. */
  rewindToDaytime(durationMs: number): void;
};

export async function createSampleContext(server: LocalServer): Promise<SampleContext> {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  // Read once, so that the dates stay consistent when seeding runs across midnight.
  const today = getLocalDate(new Date(), timeZone);
  const getDate = (dayOffset: number): string => addDays(today, dayOffset);
  const getInstant = (dayOffset: number, timeOfDay: string): string =>
    getZonedInstant(getDate(dayOffset), timeOfDay, timeZone).toISOString();

  server.clock.setTime(getInstant(-ORGANIZATION_AGE_DAYS, '09:00'));
  const organizations = await createSampleOrganizations(server, timeZone);
  // The sessions were created in the past, and would expire as the clock moves forward.
  await server.database.updateTable('sessions').set({ lastActiveAt: new Date() }).execute();

  function rewindToDaytime(durationMs: number): void {
    const time = new Date(Date.now() - durationMs);
    const date = getLocalDate(time, timeZone);
    const midnightMs = getZonedInstant(date, '00:00', timeZone).getTime();
    server.clock.setTime(
      date < today ? new Date(midnightMs + 8 * HOUR_MS + (time.getTime() - midnightMs) / 2) : time,
    );
  }

  return {
    ...organizations,
    server,
    timeZone,
    getDate,
    getInstant,
    rewindToDaytime,
    rewindClock: durationMs => server.clock.setTime(new Date(Date.now() - durationMs)),
  };
}
