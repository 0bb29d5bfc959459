export * from './accessRequest.schemas';
export * from './visitors.contract';
export * from './visitors.schemas';
