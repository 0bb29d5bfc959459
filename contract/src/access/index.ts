export * from './access.contract';
export * from './access.schemas';
export * from './accessRules';
