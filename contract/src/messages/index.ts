export * from './messages.contract';
