export * from './areas.schemas';
export * from './reservations.contract';
export * from './reservations.schemas';
