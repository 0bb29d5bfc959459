export type OrganizationParams = { CreateOrganization: undefined };
