export * from './integrations.contract';
export * from './integrations.schemas';
