export * from './checkpointRules';
export * from './roundRoute.schemas';
export * from './roundRun.schemas';
export * from './rounds.contract';
