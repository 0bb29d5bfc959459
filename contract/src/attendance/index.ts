export * from './attendance.contract';
export * from './attendance.schemas';
