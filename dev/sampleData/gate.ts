import { HOUR_MS, MINUTE_MS, type RouteInput } from '@gatefold/contract';
import type { MemberCaller } from '../factories';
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

async function seedCommunityGate(context: SampleContext): Promise<void> {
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
    body: { kind: 'plate', value: 'XYZ 987', note: 'Damaged the barrier last month.' },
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

/** One visit a day, up to today. The last visitor is still on site. */
async function seedWorkplaceGate(
  context: SampleContext,
  guard: MemberCaller,
  host: MemberCaller,
  visitorNames: readonly string[],
): Promise<void> {
  for (const [index, visitorName] of visitorNames.entries()) {
    const ageDays = visitorNames.length - 1 - index;
    context.rewindClock((ageDays * 23.4 + 0.6) * HOUR_MS);
    const { code } = await createSamplePass(context, host, 4, { visitorName });
    await guard.call('createAccessEvent', { body: { code, direction: 'in', decision: 'allow' } });
    if (ageDays === 0) continue;
    context.server.clock.advanceTime(70 * MINUTE_MS);
    await guard.call('createAccessEvent', { body: { code, direction: 'out', decision: 'allow' } });
  }
}

export async function seedGate(context: SampleContext): Promise<void> {
  const { business, businessStaff, facilityStaff } = context;
  await seedCommunityGate(context);
  await seedWorkplaceGate(context, business.admin, businessStaff.salesperson, [
    'Elena Prado',
    'Kenji Sato',
    'Mateo Funes',
  ]);
  await seedWorkplaceGate(context, facilityStaff.guard, facilityStaff.operator, [
    'Fletes Bajío',
    'Lácteos La Sierra',
    'Carga Express',
    'Frutas del Valle',
  ]);
}
