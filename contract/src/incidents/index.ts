export * from './incidents.contract';
export * from './incidents.schemas';
