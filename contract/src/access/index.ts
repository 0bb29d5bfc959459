export * from './access.contract';
