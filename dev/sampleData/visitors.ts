import { HOUR_MS, type RouteInput } from '@gatefold/contract';
import type { MemberCaller } from '../factories';
import type { SampleContext } from './sampleContext';

type PassDetails = Partial<RouteInput<'createPass'>['body']> & { visitorName: string };

/** Issues a pass that starts at the server's current time. By default it is a guest's, for one entry. */
export function createSamplePass(
  { server: { clock } }: SampleContext,
  host: MemberCaller,
  hourCount: number,
  details: PassDetails,
): Promise<{ id: string; code: string }> {
  return host.call('createPass', {
    body: {
      type: 'guest',
      multiUse: false,
      validFrom: clock.getInstant(),
      validTo: clock.getInstant(hourCount * HOUR_MS),
      ...details,
    },
  });
}

export async function seedVisitors(context: SampleContext): Promise<void> {
  const {
    members: { owner, resident },
    business,
    facility,
    rewindClock,
  } = context;
  const rewindToHour = (hourCount: number): void =>
    rewindClock(hourCount * HOUR_MS + (Date.now() % HOUR_MS));

  rewindToHour(120);
  await createSamplePass(context, owner, 4, { visitorName: 'Internet installer', type: 'vendor' });
  const { id } = await createSamplePass(context, owner, 200, { visitorName: 'Diego Ramos' });
  await owner.call('updatePass', { params: { id }, body: { status: 'revoked' } });
  await createSamplePass(context, owner, 2160, {
    visitorName: 'Julián Cruz',
    type: 'vendor',
    multiUse: true,
    schedule: { weekdays: [2, 5], startTime: '08:00', endTime: '14:00' },
  });
  await createSamplePass(context, owner, 720, {
    visitorName: 'Rosa Peña',
    type: 'vendor',
    multiUse: true,
    code: 'R3WD8HTN',
  });

  rewindToHour(0);
  await createSamplePass(context, resident, 6, { visitorName: 'Andrés Marín', plate: 'NKP 482' });
  await createSamplePass(context, business.admin, 4, { visitorName: 'Priya Nair' });
  await createSamplePass(context, facility.admin, 12, {
    visitorName: 'Transportes del Norte',
    type: 'delivery',
    plate: '58-AK-7T',
  });
  await createSamplePass(context, owner, 3, { visitorName: 'Pharmacy delivery', type: 'delivery' });
  await createSamplePass(context, owner, 8, { visitorName: 'Marta Gómez', code: 'K7MP4XQ9' });
}
