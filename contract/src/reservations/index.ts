export * from './reservations.contract';
