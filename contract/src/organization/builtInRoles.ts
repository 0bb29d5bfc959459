import { PERMISSION_KEYS, type RolePermissions } from '../core/permissions';

export const BUILT_IN_ROLE_KEYS = [
  'administrator',
  'owner',
  'resident',
  'employee',
  'security',
  'supervisor',
] as const;
export type BuiltInRoleKey = (typeof BUILT_IN_ROLE_KEYS)[number];

const commonPermissions: RolePermissions = {
  announcements: 'read',
  maintenance: 'write',
  messages: 'write',
  incidents: 'write',
};

const hostPermissions: RolePermissions = {
  ...commonPermissions,
  visitors: 'write',
  reservations: 'write',
  access: 'write',
  deliveries: 'read',
};

const residentPermissions: RolePermissions = {
  ...hostPermissions,
  accounting: 'read',
  assemblies: 'read',
};

export const BUILT_IN_ROLES: Record<
  BuiltInRoleKey,
  { name: string; permissions: RolePermissions }
> = {
  administrator: {
    name: 'Administrator',
    permissions: Object.fromEntries(PERMISSION_KEYS.map(key => [key, 'admin'])),
  },
  owner: { name: 'Owner', permissions: residentPermissions },
  resident: { name: 'Resident', permissions: residentPermissions },
  employee: { name: 'Employee', permissions: { ...hostPermissions, attendance: 'write' } },
  security: {
    name: 'Security',
    permissions: {
      ...commonPermissions,
      gate: 'write',
      deliveries: 'write',
      rounds: 'write',
      sos: 'write',
      attendance: 'write',
    },
  },
  supervisor: {
    name: 'Supervisor',
    permissions: {
      ...commonPermissions,
      deliveries: 'write',
      gate: 'admin',
      rounds: 'admin',
      sos: 'admin',
      incidents: 'admin',
      attendance: 'admin',
    },
  },
};
