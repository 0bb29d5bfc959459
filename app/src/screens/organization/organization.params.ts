export type OrganizationParams = {
  CreateOrganization: undefined;
  OrganizationSettings: undefined;
  OrganizationForm: undefined;
  Units: undefined;
  UnitDetail: { unitId: string };
  Locations: undefined;
  LocationForm: undefined;
  LocationEdit: { locationId: string };
  Roles: undefined;
  RoleForm: undefined;
  RoleEdit: { roleId: string };
};
