export * from './attendance.contract';
