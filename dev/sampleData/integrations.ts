import { DAY_MS, HOUR_MS } from '@gatefold/contract';
import { SAMPLE_CARD_NUMBER, SAMPLE_READER_KEY } from '../sampleEquipment';
import type { SampleContext } from './sampleContext';

const DECISION_AGES_IN_HOURS = [
  141, 139, 122, 118, 116, 113, 97, 90, 74, 71, 70, 66, 64, 49, 44, 27, 22, 20, 6, 3,
];

const WATER_LEVELS_IN_PERCENT = [92, 81, 64, 88];

export async function seedIntegrations({
  members: { admin },
  rewindClock,
}: SampleContext): Promise<void> {
  rewindClock(38 * DAY_MS);
  const { items: accessPoints } = await admin.call('listAccessPoints');
  const findAccessPointId = (name: string): string | undefined =>
    accessPoints.find(point => point.name === name)?.id;
  const reader = await admin.call('createIntegration', {
    body: {
      name: 'Lobby card reader',
      type: 'card_reader',
      accessPointId: findAccessPointId('Lobby door'),
      apiKey: SAMPLE_READER_KEY,
    },
  });
  const camera = await admin.call('createIntegration', {
    body: {
      name: 'Gate plate camera',
      type: 'plate_camera',
      accessPointId: findAccessPointId('Vehicle gate'),
    },
  });
  const sensor = await admin.call('createIntegration', {
    body: { name: 'Water tank sensor', type: 'sensor' },
  });

  for (const [index, percent] of WATER_LEVELS_IN_PERCENT.entries()) {
    rewindClock(((WATER_LEVELS_IN_PERCENT.length - index) * 6 - 5) * HOUR_MS);
    await admin.call('createEquipmentEvent', {
      headers: { 'x-api-key': sensor.apiKey ?? '' },
      body: { type: 'water_level', percent },
    });
  }

  for (const [index, hourCount] of DECISION_AGES_IN_HOURS.entries()) {
    rewindClock((hourCount + index / 7) * HOUR_MS);
    const isCard = index % 3 > 0;
    await admin.call('decideAccess', {
      headers: { 'x-api-key': (isCard ? reader : camera).apiKey ?? '' },
      body: {
        direction: 'in',
        kind: isCard ? 'card' : 'plate',
        value: isCard ? SAMPLE_CARD_NUMBER : 'ABC123',
      },
    });
  }
  const headers = { 'x-api-key': SAMPLE_READER_KEY };
  rewindClock(2.4 * HOUR_MS);
  await admin.call('decideAccess', {
    headers,
    body: { direction: 'in', kind: 'card', value: '1392170' },
  });
  rewindClock(HOUR_MS / 3);
  await admin.call('createEquipmentEvent', {
    headers,
    body: { type: 'door_held_open', seconds: 45 },
  });
}
