import { HOUR_MS, MINUTE_MS, type RouteInput } from '@gatefold/contract';
import type { SampleContext } from './sampleContext';
import { createSamplePass } from './visitors';

const PAST_VISITORS = [
  'Lucía Navarro',
  'Óscar Medina',
  'Grace Kim',
  'Fernando Ríos',
  'Paola Suárez',
  'Héctor Luna',
  'Camila Rojas',
  'Samuel Adler',
];

export async function seedGate(context: SampleContext): Promise<void> {
  const {
    members: { guard, supervisor, owner, resident },
    neighbors,
    unitIds,
    rewindClock,
    server,
  } = context;
  const logEvent = (body: Partial<RouteInput<'createAccessEvent'>['body']>): Promise<unknown> =>
    guard.call('createAccessEvent', { body: { direction: 'in', decision: 'allow', ...body } });

  rewindClock(160 * HOUR_MS);
  await supervisor.call('createDenylistEntry', {
    body: { kind: 'name', value: 'Ramón Aguirre', note: 'Former contractor. Call the supervisor.' },
  });
  await supervisor.call('createDenylistEntry', {
    body: { kind: 'plate', value: 'XYZ 987', note: 'Damaged the barrier in November.' },
  });

  for (const [index, visitorName] of PAST_VISITORS.entries()) {
    rewindClock((140 - index * 17.3) * HOUR_MS);
    const host = (index % 2 === 0 && neighbors[index]) || owner;
    const { code } = await createSamplePass(context, host, 4, { visitorName });
    await logEvent({ code });
    server.clock.advanceTime(95 * MINUTE_MS);
    await logEvent({ code, direction: 'out' });
  }

  rewindClock(9 * HOUR_MS);
  const { id, code } = await createSamplePass(context, resident, 6, {
    visitorName: 'Bruno Salcedo',
  });
  await resident.call('updatePass', { params: { id }, body: { status: 'revoked' } });
  await logEvent({
    code,
    offline: { at: server.clock.getInstant(), guardMemberId: guard.memberId },
  });
  rewindClock(8.2 * HOUR_MS);
  await logEvent({ code, direction: 'out' });

  rewindClock(4.6 * HOUR_MS);
  const overstayedPass = await createSamplePass(context, resident, 3, {
    visitorName: 'Iván Soto',
    plate: 'MHT 204',
  });
  await logEvent({ code: overstayedPass.code });
  rewindClock(70 * MINUTE_MS);
  await logEvent({ visitorName: 'Gas delivery', unitId: unitIds['C-7'], plate: 'LC 55 310' });
  rewindClock(34 * MINUTE_MS);
  await logEvent({ code: overstayedPass.code });
  rewindClock(22 * MINUTE_MS);
  await logEvent({ code: 'R3WD8HTN' });
  rewindClock(0);
  await guard.call('createAccessRequest', {
    body: { visitorName: 'Luis Ortega', unitId: unitIds['A-3'] },
  });
}
