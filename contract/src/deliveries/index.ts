export * from './deliveries.contract';
