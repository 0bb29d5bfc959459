import type { AppModule } from '@apptypes/appModule';
import { CreateOrganizationScreen } from './CreateOrganizationScreen';
import { LocationEditScreen, LocationFormScreen } from './LocationFormScreen';
import { LocationsScreen } from './LocationsScreen';
import type { OrganizationParams } from './organization.params';
import { OrganizationFormScreen } from './OrganizationFormScreen';
import { OrganizationSettingsScreen } from './OrganizationSettingsScreen';
import { RoleEditScreen, RoleFormScreen } from './RoleFormScreen';
import { RolesScreen } from './RolesScreen';
import { SetupChecklist } from './SetupChecklist';
import { UnitDetailScreen } from './UnitDetailScreen';
import { UnitsScreen } from './UnitsScreen';

export const organizationModule: AppModule<OrganizationParams> = {
  key: 'organization',
  mainScreen: 'OrganizationSettings',
  screens: {
    CreateOrganization: {
      component: CreateOrganizationScreen,
      path: 'organizations/new',
      access: 'user',
    },
    OrganizationSettings: {
      component: OrganizationSettingsScreen,
      path: 'settings',
      access: ['organization:read'],
    },
    OrganizationForm: {
      component: OrganizationFormScreen,
      path: 'settings/edit',
      access: ['organization:admin'],
    },
    Units: { component: UnitsScreen, path: 'units', access: ['organization:read'] },
    UnitDetail: {
      component: UnitDetailScreen,
      path: 'units/:unitId',
      access: ['organization:read'],
    },
    Locations: { component: LocationsScreen, path: 'locations', access: ['organization:read'] },
    LocationForm: {
      component: LocationFormScreen,
      path: 'locations/new',
      access: ['organization:write'],
    },
    LocationEdit: {
      component: LocationEditScreen,
      path: 'locations/:locationId/edit',
      access: ['organization:write'],
    },
    Roles: { component: RolesScreen, path: 'roles', access: ['organization:admin'] },
    RoleForm: {
      component: RoleFormScreen,
      path: 'roles/new',
      access: ['organization:admin'],
    },
    RoleEdit: {
      component: RoleEditScreen,
      path: 'roles/:roleId/edit',
      access: ['organization:admin'],
    },
  },
  menuItems: [
    {
      screen: 'Units',
      titleKey: 'organization.units.title',
      icon: 'home-group',
      group: 'administration',
    },
    {
      screen: 'Roles',
      titleKey: 'organization.roles.title',
      icon: 'shield-key-outline',
      group: 'administration',
    },
  ],
  HomeTopSection: SetupChecklist,
};
