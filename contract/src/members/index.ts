export * from './deletion.schemas';
export * from './holdsPermissions';
export * from './import.schemas';
export * from './members.contract';
export * from './members.schemas';
