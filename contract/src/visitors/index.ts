export * from './visitors.contract';
export * from './visitors.schemas';
