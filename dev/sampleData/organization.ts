import { DAY_MS } from '@gatefold/contract';
import type { SampleContext } from './sampleContext';

const COMMUNITY_LOCATIONS = [
  { name: 'Main gate', lat: 19.432608, lng: -99.133209 },
  { name: 'Tower A', lat: 19.43342, lng: -99.13448, radiusM: 60 },
  { name: 'Tower B', lat: 19.43368, lng: -99.13205, radiusM: 60 },
  { name: 'Clubhouse', lat: 19.43452, lng: -99.13334, radiusM: 50 },
];

/** They sum to 100. */
const OWNERSHIP_SHARES = [
  ['A-1', '10'],
  ['A-2', '10'],
  ['A-3', '12.5'],
  ['A-4', '12.5'],
  ['B-1', '9.5'],
  ['B-2', '9.5'],
  ['B-3', '9.5'],
  ['B-12', '14'],
  ['C-7', '12.5'],
] as const;

export async function seedOrganization({
  community,
  business,
  facility,
  unitIds,
  rewindClock,
}: SampleContext): Promise<void> {
  rewindClock(75 * DAY_MS);
  for (const [label, ownershipShare] of OWNERSHIP_SHARES)
    await community.admin.call('updateUnit', {
      params: { id: unitIds[label] },
      body: { ownershipShare },
    });
  for (const body of COMMUNITY_LOCATIONS) await community.admin.call('createLocation', { body });
  await business.admin.call('createLocation', {
    body: { name: 'Head office', lat: 19.42702, lng: -99.16766 },
  });
  await facility.admin.call('createLocation', {
    body: { name: 'North yard', lat: 19.6012, lng: -99.1865, radiusM: 250 },
  });
}
