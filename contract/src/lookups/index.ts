export * from './lookups.contract';
