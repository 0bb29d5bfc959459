export * from './incidents.contract';
