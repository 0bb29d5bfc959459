import { HOUR_MS } from '@gatefold/contract';
import { uploadTestPhoto, type IllustrationName } from '../photos';
import type { SampleContext } from './sampleContext';

type SampleDelivery = {
  ageHours: number;
  unitLabel: keyof SampleContext['unitIds'];
  carrier: string;
  recipientName?: string;
  storageLocation?: string;
  illustration?: IllustrationName;
  collectedByName?: string;
  isReturned?: true;
};

const DELIVERIES: SampleDelivery[] = [
  { ageHours: 290.3, unitLabel: 'A-3', carrier: 'DHL', collectedByName: 'Ana Ruiz' },
  { ageHours: 218.6, unitLabel: 'B-12', carrier: 'FedEx', isReturned: true },
  { ageHours: 147.2, unitLabel: 'B-2', carrier: 'Amazon', collectedByName: 'Eva Marín' },
  { ageHours: 122.8, unitLabel: 'A-3', carrier: 'Estafeta', collectedByName: 'Rosa Peña' },
  {
    ageHours: 97.4,
    unitLabel: 'C-7',
    carrier: 'UPS',
    recipientName: 'Jorge Lima',
    storageLocation: 'Storeroom',
  },
  { ageHours: 50.1, unitLabel: 'A-1', carrier: 'Amazon', collectedByName: 'Valeria Ortiz' },
  {
    ageHours: 21.7,
    unitLabel: 'B-2',
    carrier: 'Mercado Libre',
    recipientName: 'Eva Marín',
    illustration: 'envelope',
  },
  { ageHours: 4.5, unitLabel: 'B-3', carrier: 'Amazon', storageLocation: 'Shelf 2' },
  {
    ageHours: 4.4,
    unitLabel: 'A-3',
    carrier: 'Amazon',
    recipientName: 'Ana Ruiz',
    storageLocation: 'Shelf 2',
    illustration: 'parcel',
  },
  {
    ageHours: 0.7,
    unitLabel: 'A-3',
    carrier: 'DHL',
    storageLocation: 'Shelf 1',
    illustration: 'envelope',
  },
];

const COLLECTION_DELAY_HOURS = 3.4;

export async function seedDeliveries({
  members: { guard },
  unitIds,
  business,
  businessStaff: { designer, salesperson, analyst },
  rewindToDaytime,
}: SampleContext): Promise<void> {
  for (const {
    ageHours,
    unitLabel,
    illustration,
    collectedByName,
    isReturned,
    ...details
  } of DELIVERIES) {
    rewindToDaytime(ageHours * HOUR_MS);
    const photoIds = illustration && [await uploadTestPhoto(guard, illustration)];
    const { id } = await guard.call('createDelivery', {
      body: { ...details, unitId: unitIds[unitLabel], photoIds },
    });
    if (!collectedByName && !isReturned) continue;

    rewindToDaytime((ageHours - COLLECTION_DELAY_HOURS) * HOUR_MS);
    await guard.call('updateDelivery', {
      params: { id },
      body: collectedByName ? { status: 'collected', collectedByName } : { status: 'returned' },
    });
  }

  for (const [recipient, carrier, ageHours] of [
    [analyst, 'Estafeta', 52.5],
    [salesperson, 'DHL', 3.1],
    [designer, 'FedEx', 1.2],
  ] as const) {
    const {
      unitId,
      user: { fullName },
    } = recipient;
    rewindToDaytime(ageHours * HOUR_MS);
    const { id } = await business.admin.call('createDelivery', {
      body: { unitId, carrier, recipientName: fullName, storageLocation: 'Reception' },
    });
    if (ageHours < COLLECTION_DELAY_HOURS) continue;
    rewindToDaytime((ageHours - COLLECTION_DELAY_HOURS) * HOUR_MS);
    await business.admin.call('updateDelivery', {
      params: { id },
      body: { status: 'collected', collectedByName: fullName },
    });
  }
}
