import type { LocationRecord } from '@gatefold/contract';
import type { MapPin } from '@components/common';

export function createLocationPin({ id, name, lat, lng }: LocationRecord): MapPin {
  return { id, lat, lng, label: name, tone: 'navy' };
}
