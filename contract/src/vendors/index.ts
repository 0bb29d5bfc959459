export * from './vendors.contract';
