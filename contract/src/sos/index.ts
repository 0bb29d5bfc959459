export * from './sos.contract';
export * from './sos.schemas';
