import {
  hasAnyPermission,
  hasPermission,
  PERMISSION_KEYS,
  type MemberAccess,
  type Permission,
  type PermissionKey,
} from '@gatefold/contract';
import type { AppModule, MenuGroupKey, ScreenDefinition } from '@apptypes/appModule';
import type { AppModules, NavigationEntry } from '@hooks/useAppModules';
import { moduleIcons } from '@theme/icons';

const MENU_GROUPS: Record<MenuGroupKey, PermissionKey[]> = {
  services: [
    'visitors',
    'deliveries',
    'reservations',
    'maintenance',
    'assemblies',
    'accounting',
    'announcements',
    'messages',
    'access',
  ],
  security: ['sos', 'gate', 'rounds', 'incidents', 'attendance'],
  administration: ['members', 'organization', 'vendors', 'integrations'],
  account: [],
};

const DEFAULT_TAB_ORDER: PermissionKey[] = [
  'visitors',
  'announcements',
  'deliveries',
  'reservations',
  'maintenance',
];

/** The first row whose permission the member holds names their main modules. */
const TAB_ORDERS: [Permission, PermissionKey[]][] = [
  ['organization:admin', ['members', 'visitors']],
  ['gate:write', ['gate', 'rounds', 'deliveries']],
  ['rounds:write', ['rounds', 'attendance']],
  ['accounting:write', ['accounting']],
  ['attendance:write', ['attendance', 'maintenance']],
];

const KEYS_WITHOUT_TILE: string[] = ['organization', 'members', 'sos', 'gate'];

const HOME_TAB: NavigationEntry = {
  screen: 'Home',
  titleKey: 'home.title',
  icon: 'home-variant-outline',
};
const MENU_TAB: NavigationEntry = { screen: 'Menu', titleKey: 'home.menu', icon: 'menu' };

/** `access` is undefined for a user with no active membership. */
export function canOpenScreen(
  screen: Pick<ScreenDefinition, 'access'> | undefined,
  access: MemberAccess | undefined,
): boolean {
  return (
    screen?.access === 'user' ||
    Boolean(screen && access && hasAnyPermission(access, screen.access))
  );
}

export function selectEntries(
  modules: readonly AppModule[],
  access: MemberAccess | undefined,
): AppModules {
  const canOpenEntry = (module: AppModule, screen: string): boolean =>
    canOpenScreen((module.screens as Record<string, ScreenDefinition>)[screen], access);

  function findMainEntry(key: string): NavigationEntry | undefined {
    const permissionKey = PERMISSION_KEYS.find(candidate => candidate === key);
    const module = modules.find(candidate => candidate.key === key);
    if (!permissionKey || !module?.mainScreen || !canOpenEntry(module, module.mainScreen))
      return undefined;
    return {
      module,
      screen: module.mainScreen,
      titleKey: `home.modules.${permissionKey}`,
      icon: moduleIcons[permissionKey],
    };
  }

  const listMainEntries = (keys: readonly string[]): NavigationEntry[] =>
    keys.flatMap(key => findMainEntry(key) ?? []);

  function findTile({ key }: AppModule): NavigationEntry | undefined {
    if (KEYS_WITHOUT_TILE.includes(key)) return undefined;
    // For a guard, who issues no passes, the Visitors tile opens the gate.
    const gateEntry = key === 'visitors' ? findMainEntry('gate') : undefined;
    return (
      findMainEntry(key) ??
      (gateEntry && { ...gateEntry, titleKey: 'home.modules.visitors', icon: moduleIcons.visitors })
    );
  }

  const roleTabOrder =
    TAB_ORDERS.find(([permission]) => access && hasPermission(access, permission))?.[1] ?? [];
  const tabKeys = [...new Set([...roleTabOrder, ...DEFAULT_TAB_ORDER, ...PERMISSION_KEYS])].filter(
    key => key !== 'sos' && key !== 'organization',
  );
  const moduleTabs = listMainEntries(tabKeys).map(entry =>
    entry.module?.key === 'announcements' ? { ...entry, titleKey: 'home.news' as const } : entry,
  );

  return {
    modules,
    tabs: access
      ? [
          HOME_TAB,
          ...moduleTabs.slice(0, 1),
          ...listMainEntries(['sos']),
          ...moduleTabs.slice(1, 2),
          MENU_TAB,
        ]
      : [],
    tiles: modules.flatMap(module => findTile(module) ?? []),
    menuGroups: (Object.keys(MENU_GROUPS) as MenuGroupKey[])
      .map(key => ({
        key,
        entries: [
          ...listMainEntries(MENU_GROUPS[key]),
          ...modules.flatMap(
            module =>
              module.menuItems?.filter(
                item => item.group === key && canOpenEntry(module, item.screen),
              ) ?? [],
          ),
        ],
      }))
      .filter(group => group.entries.length > 0),
  };
}
