export * from './accounting.contract';
