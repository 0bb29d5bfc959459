export type OrganizationParams = {
  CreateOrganization: undefined;
  OrganizationSettings: undefined;
  OrganizationForm: undefined;
  Units: undefined;
  UnitDetail: { unitId: string };
  Locations: undefined;
  LocationForm: { locationId?: string } | undefined;
  Roles: undefined;
  RoleForm: { roleId?: string } | undefined;
};
