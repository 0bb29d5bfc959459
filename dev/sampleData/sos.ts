import { HOUR_MS, MINUTE_MS, SECOND_MS, type RouteInput } from '@gatefold/contract';
import type { MemberCaller } from '../factories';
import type { SampleContext } from './sampleContext';

/** No alert is left open, because it would sound the alarm for every responder who signs in. */
export async function seedSos({
  members,
  neighbors,
  server,
  rewindClock,
}: SampleContext): Promise<void> {
  const { owner, resident, guard, supervisor } = members;
  const [firstNeighbor = resident, secondNeighbor = resident] = neighbors;

  async function raiseAlert(
    sender: MemberCaller,
    ageMs: number,
    body: RouteInput<'createSosAlert'>['body'],
  ): Promise<{ id: string }> {
    rewindClock(ageMs);
    const { id } = await sender.call('createSosAlert', { body });
    await server.runDueJobs();
    return { id };
  }

  async function respondToAlert(
    responder: MemberCaller,
    params: { id: string },
    delaySeconds: number,
    resolvedNote?: string,
  ): Promise<void> {
    for (const status of ['acknowledged', 'en_route'] as const) {
      server.clock.advanceTime(delaySeconds * SECOND_MS);
      await responder.call('updateSosAlert', { params, body: { status } });
    }
    if (!resolvedNote) return;
    server.clock.advanceTime(11 * MINUTE_MS);
    await responder.call('updateSosAlert', { params, body: { status: 'resolved', resolvedNote } });
  }

  const body = { trigger: 'button', lat: 19.43305, lng: -99.13262, accuracyM: 18 } as const;
  const parkingAlert = await raiseAlert(owner, 290 * HOUR_MS, { ...body, trigger: 'screen' });
  await respondToAlert(supervisor, parkingAlert, 21, 'Escorted from the car park');
  const stairsAlert = await raiseAlert(firstNeighbor, 52 * HOUR_MS, body);
  await respondToAlert(guard, stairsAlert, 11, 'Fall on the stairs');

  const params = await raiseAlert(resident, 27 * HOUR_MS, { trigger: 'button' });
  server.clock.advanceTime(14 * SECOND_MS);
  await resident.call('updateSosAlert', { params, body: { status: 'cancelled' } });
  await guard.call('dismissSosAlert', { params });

  await respondToAlert(guard, await raiseAlert(secondNeighbor, 2 * MINUTE_MS, body), 7);
}
