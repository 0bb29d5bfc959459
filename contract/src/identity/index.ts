export * from './identity.contract';
export * from './identity.schemas';
