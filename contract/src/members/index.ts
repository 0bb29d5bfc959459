export * from './members.contract';
export * from './members.schemas';
