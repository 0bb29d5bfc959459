import type { Area, AreaClosure, ReservationRecord } from '@gatefold/contract';

export type ReservationsTables = {
  areas: Omit<Area, 'weekdays'> & {
    organizationId: string;
    /** One digit for each open ISO weekday, such as "12345". */
    weekdays: string;
  };
  areaClosures: AreaClosure & { organizationId: string; areaId: string };
  reservations: Omit<ReservationRecord, 'areaName' | 'areaKind' | 'memberName' | 'unitLabel'> & {
    organizationId: string;
  };
};
