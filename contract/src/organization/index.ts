export * from './builtInRoles';
export * from './location.schemas';
export * from './organization.contract';
export * from './organization.schemas';
export * from './role.schemas';
export * from './unit.schemas';
export * from './unitLabels';
