import { HOUR_MS } from '@gatefold/contract';
import type { SampleContext } from './sampleContext';

export async function seedVisitors({ members, server }: SampleContext): Promise<void> {
  const passes = [
    { visitorName: 'Pharmacy delivery', type: 'delivery', multiUse: false, hourCount: 3 },
    { visitorName: 'Rosa Peña', type: 'vendor', multiUse: true, hourCount: 720 },
    { visitorName: 'Marta Gómez', type: 'guest', multiUse: false, hourCount: 8, code: 'K7MP4XQ9' },
  ] as const;
  for (const { hourCount, ...pass } of passes) {
    await members.owner.call('createPass', {
      body: {
        ...pass,
        validFrom: server.clock.getInstant(),
        validTo: server.clock.getInstant(hourCount * HOUR_MS),
      },
    });
  }
}
