export * from './vendors.contract';
export * from './vendors.schemas';
