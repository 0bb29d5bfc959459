export * from './gate.contract';
