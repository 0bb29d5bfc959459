export * from './rounds.contract';
