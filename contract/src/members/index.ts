export * from './deletion.schemas';
export * from './import.schemas';
export * from './members.contract';
export * from './members.schemas';
