import { DAY_MS, HOUR_MS, type RouteInput } from '@gatefold/contract';
import type { MemberCaller } from '../factories';
import type { SampleContext } from './sampleContext';

type AreaSettings = RouteInput<'createArea'>['body'];

async function createArea(
  admin: MemberCaller,
  settings: Partial<AreaSettings> & Pick<AreaSettings, 'name' | 'capacity'>,
): Promise<string> {
  const defaults = { slotMinutes: 60, openTime: '08:00', closeTime: '22:00' };
  const body = { ...defaults, needsApproval: false, maxActivePerUnit: 2, ...settings };
  return (await admin.call('createArea', { body })).id;
}

export async function seedReservations(context: SampleContext): Promise<void> {
  const { members, neighbors, business, businessStaff, getDate, getInstant, rewindToDaytime } =
    context;
  const { admin, owner, resident } = members;

  async function bookArea(
    member: MemberCaller,
    areaId: string,
    [dayOffset, startTime, endTime]: [number, string, string],
    guests: number,
  ): Promise<{ id: string }> {
    const [start, end] = [getInstant(dayOffset, startTime), getInstant(dayOffset, endTime)];
    const { id } = await member.call('createReservation', { body: { areaId, start, end, guests } });
    return { id };
  }

  rewindToDaytime(25 * DAY_MS);
  const hallId = await createArea(admin, {
    name: 'Clubhouse hall',
    kind: 'hall',
    capacity: 60,
    slotMinutes: 120,
    openTime: '10:00',
    closeTime: '02:00',
    needsApproval: true,
    description: 'Music goes down at 23:00. Pick up the key at the main gate.',
  });
  const courtId = await createArea(admin, {
    name: 'Padel court',
    kind: 'court',
    capacity: 4,
    maxSlotsPerReservation: 2,
  });
  const grillId = await createArea(admin, {
    name: 'Roof garden grill',
    kind: 'grill',
    capacity: 12,
    openTime: '12:00',
    description: 'Bring your own charcoal, and leave the grill clean.',
  });
  const poolId = await createArea(admin, {
    name: 'Pool deck',
    kind: 'pool',
    capacity: 10,
    weekdays: [2, 3, 4, 5, 6, 7],
  });
  await admin.call('createAreaClosure', {
    params: { id: poolId },
    body: { startDate: getDate(1), endDate: getDate(3), reason: 'Filter replacement' },
  });

  await bookArea(owner, grillId, [-12, '14:00', '17:00'], 8);
  await bookArea(owner, courtId, [-5, '19:00', '20:00'], 4);
  await admin.call('updateReservation', {
    params: await bookArea(owner, hallId, [-9, '16:00', '20:00'], 40),
    body: { status: 'rejected', note: 'The floor is being polished that week.' },
  });

  rewindToDaytime(2 * DAY_MS);
  await bookArea(owner, courtId, [1, '18:00', '20:00'], 4);
  await bookArea(resident, grillId, [2, '13:00', '16:00'], 6);
  const partyParams = await bookArea(owner, hallId, [9, '16:00', '22:00'], 35);
  for (const [index, neighbor] of neighbors.entries()) {
    const hour = 10 + index;
    await bookArea(neighbor, courtId, [index % 3, `${hour}:00`, `${hour + 1}:00`], 2 + (index % 3));
  }

  rewindToDaytime(5 * HOUR_MS);
  await admin.call('updateReservation', { params: partyParams, body: { status: 'confirmed' } });
  for (const [index, member] of [resident, ...neighbors.slice(3, 4)].entries())
    await bookArea(member, hallId, [5 + 7 * index, '18:00', '22:00'], 25 + 20 * index);

  rewindToDaytime(4 * DAY_MS);
  const roomId = await createArea(business.admin, {
    name: 'Boardroom',
    kind: 'room',
    capacity: 12,
    slotMinutes: 30,
    closeTime: '19:00',
    maxActivePerUnit: 10,
  });
  await bookArea(business.admin, roomId, [1, '10:00', '11:30'], 7);
  await bookArea(businessStaff.analyst, roomId, [-2, '09:00', '10:00'], 4);
  await bookArea(businessStaff.salesperson, roomId, [1, '15:00', '16:00'], 5);
  const studioId = await createArea(business.admin, {
    name: 'Photo studio',
    kind: 'other',
    capacity: 6,
    closeTime: '19:00',
    needsApproval: true,
  });
  await bookArea(businessStaff.designer, studioId, [3, '10:00', '14:00'], 3);
}
