import { DAY_MS } from '@gatefold/contract';
import { SAMPLE_CARD_NUMBER } from '../sampleEquipment';
import type { SampleContext } from './sampleContext';

export async function seedAccess({
  members: { admin, owner, resident, employee },
  neighbors,
  business,
  facility,
  rewindClock,
  getInstant,
}: SampleContext): Promise<void> {
  rewindClock(40 * DAY_MS);
  await admin.call('createAccessPoint', { body: { name: 'Vehicle gate' } });
  await admin.call('createAccessPoint', { body: { name: 'Clubhouse door' } });
  const lobby = await admin.call('createAccessPoint', { body: { name: 'Lobby door' } });

  for (const [index, { memberId }] of neighbors.slice(0, 4).entries())
    await admin.call('createCredential', {
      body: { memberId, kind: 'card', wiegand: { facilityCode: 21, cardNumber: 15_900 + index } },
    });
  const { id } = await admin.call('createCredential', {
    body: { memberId: resident.memberId, kind: 'card', value: '1392170' },
  });
  await resident.call('reportCredentialLost', { params: { id } });
  await admin.call('createCredential', {
    body: {
      memberId: employee.memberId,
      kind: 'card',
      value: '388575490',
      label: 'Staff badge',
      validTo: getInstant(180, '18:00'),
      schedule: { weekdays: [1, 2, 3, 4, 5], startTime: '07:00', endTime: '18:00' },
      accessPointIds: [lobby.id],
    },
  });
  await admin.call('createCredential', {
    body: { memberId: owner.memberId, kind: 'plate', value: 'ABC 123', label: 'Grey hatchback' },
  });
  await admin.call('createCredential', {
    body: {
      memberId: owner.memberId,
      kind: 'card',
      value: SAMPLE_CARD_NUMBER,
      label: 'Blue key fob',
    },
  });

  for (const { admin: manager } of [business, facility]) {
    await manager.call('createAccessPoint', { body: { name: 'Main entrance' } });
    await manager.call('createCredential', {
      body: { memberId: manager.memberId, kind: 'card', value: '2204417' },
    });
  }
}
