// Expected grants are written out by route, and never derived from the contract's permissions.

export const ADMINISTRATOR = ['administrator'];
export const RESIDENTS = ['administrator', 'owner', 'resident'];
export const HOSTS = ['administrator', 'owner', 'resident', 'employee'];
export const SUPERVISORS = ['administrator', 'supervisor'];
export const GUARDS = ['administrator', 'supervisor', 'security'];
export const STAFF = ['administrator', 'supervisor', 'security', 'employee'];
export const EVERY_ROLE = [
  'administrator',
  'owner',
  'resident',
  'employee',
  'security',
  'supervisor',
];
