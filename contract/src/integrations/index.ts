export * from './integrations.contract';
