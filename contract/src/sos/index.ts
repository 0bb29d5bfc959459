export * from './sos.contract';
