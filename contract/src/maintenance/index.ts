export * from './maintenance.contract';
