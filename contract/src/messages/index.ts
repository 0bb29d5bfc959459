export * from './messages.contract';
export * from './messages.schemas';
