export * from './deliveries.contract';
export * from './deliveries.schemas';
