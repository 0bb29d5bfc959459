export * from './accessEvent.schemas';
export * from './gate.contract';
export * from './gate.schemas';
