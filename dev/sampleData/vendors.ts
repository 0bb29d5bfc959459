import { DAY_MS } from '@gatefold/contract';
import type { SampleContext } from './sampleContext';

const PLUMBER = {
  name: 'Herrera Plumbing',
  serviceType: 'Plumbing',
  contactName: 'Pablo Herrera',
  contactPhone: '+12025550171',
  contactEmail: 'service@herrera.example',
  notes: 'Takes emergency calls at night.',
};

const OTHER_VENDORS = [
  {
    name: 'Cumbre Elevators',
    serviceType: 'Elevators',
    contactName: 'Nora Beltrán',
    contactPhone: '+12025550172',
  },
  {
    name: 'Verde Vivo',
    serviceType: 'Gardening',
    contactName: 'Julián Paz',
    contactPhone: '+12025550173',
  },
  { name: 'Azul Pool Care', serviceType: 'Pool cleaning', contactPhone: '+12025550174' },
];

const FACILITY_VENDORS = [
  { name: 'Polar Refrigeration', serviceType: 'Cold rooms', contactPhone: '+12025550175' },
  { name: 'Acero Doors', serviceType: 'Dock doors', contactPhone: '+12025550176' },
  { name: 'Escudo Fire Safety', serviceType: 'Extinguishers', contactPhone: '+12025550177' },
];

export async function seedVendors({
  members,
  facility,
  rewindToDaytime,
}: SampleContext): Promise<void> {
  const { admin, vendor } = members;
  rewindToDaytime(68 * DAY_MS);
  const plumber = await admin.call('createVendor', { body: PLUMBER });
  await admin.call('linkVendorMember', { params: { id: plumber.id, memberId: vendor.memberId } });
  for (const body of OTHER_VENDORS) await admin.call('createVendor', { body });

  const painter = await admin.call('createVendor', {
    body: { name: 'Colorín Painters', serviceType: 'Painting' },
  });
  for (const body of FACILITY_VENDORS) await facility.admin.call('createVendor', { body });

  rewindToDaytime(3.2 * DAY_MS);
  await admin.call('updateVendor', { params: { id: painter.id }, body: { isArchived: true } });
}
