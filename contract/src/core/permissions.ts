import * as z from 'zod';

/** The modules that an organization can enable. */
export const MODULE_KEYS = [
  'visitors',
  'deliveries',
  'reservations',
  'maintenance',
  'assemblies',
  'accounting',
  'announcements',
  'messages',
  'access',
  'vendors',
  'rounds',
  'incidents',
  'attendance',
  'integrations',
] as const;
export type ModuleKey = (typeof MODULE_KEYS)[number];

export const PERMISSION_KEYS = ['organization', 'members', 'sos', 'gate', ...MODULE_KEYS] as const;
export type PermissionKey = (typeof PERMISSION_KEYS)[number];

/** In ascending order: each level includes those before it. */
export const PERMISSION_LEVELS = ['read', 'write', 'admin'] as const;
export type PermissionLevel = (typeof PERMISSION_LEVELS)[number];

export type Permission = `${PermissionKey}:${PermissionLevel}`;

export const rolePermissionsSchema = z.partialRecord(
  z.enum(PERMISSION_KEYS),
  z.enum(PERMISSION_LEVELS),
);
export type RolePermissions = z.infer<typeof rolePermissionsSchema>;

/** A member's grants and the modules that their organization has enabled. */
export type MemberAccess = { permissions: RolePermissions; modules: readonly ModuleKey[] };

function parsePermission(permission: Permission): [PermissionKey, PermissionLevel] {
  return permission.split(':') as [PermissionKey, PermissionLevel];
}

/** 0 for no grant, up to 3 for `admin`. */
export function getLevelRank(level: PermissionLevel | undefined): number {
  return level ? PERMISSION_LEVELS.indexOf(level) + 1 : 0;
}

export function isPermissionKeyEnabled(modules: readonly ModuleKey[], key: PermissionKey): boolean {
  if (key === 'organization' || key === 'members' || key === 'sos') return true;
  return modules.includes(key === 'gate' ? 'visitors' : key);
}

export function isPermissionEnabled(
  modules: readonly ModuleKey[],
  permission: Permission,
): boolean {
  return isPermissionKeyEnabled(modules, parsePermission(permission)[0]);
}

/** Checks the role alone. Use `hasPermission` to authorize an action. */
export function isPermissionGranted(permissions: RolePermissions, permission: Permission): boolean {
  const [key, level] = parsePermission(permission);
  return getLevelRank(permissions[key]) >= getLevelRank(level);
}

export function hasPermission(access: MemberAccess, permission: Permission): boolean {
  return (
    isPermissionEnabled(access.modules, permission) &&
    isPermissionGranted(access.permissions, permission)
  );
}

/** An empty `permissions` list admits every member. */
export function hasAnyPermission(
  access: MemberAccess,
  permissions: readonly Permission[],
): boolean {
  return (
    permissions.length === 0 || permissions.some(permission => hasPermission(access, permission))
  );
}

/** Expands each grant into all the levels that it includes. */
export function listGrantedPermissions(permissions: RolePermissions): Permission[] {
  return PERMISSION_KEYS.flatMap(key =>
    PERMISSION_LEVELS.slice(0, getLevelRank(permissions[key])).map(
      level => `${key}:${level}` as const,
    ),
  );
}
