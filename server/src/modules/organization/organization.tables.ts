import type { BuiltInRoleKey, ModuleKey, OrganizationRecord } from '@gatefold/contract';
import type { Generated } from 'kysely';

export type OrganizationTables = {
  organizations: Omit<OrganizationRecord, 'modules'> & { isSetupDismissed: Generated<boolean> };
  organizationModules: { organizationId: string; module: ModuleKey };
  roles: {
    id: string;
    organizationId: string;
    key: BuiltInRoleKey | null;
    name: string;
    /** `RolePermissions` as JSON. */
    permissions: string;
    createdAt: Date;
  };
  locations: {
    id: string;
    organizationId: string;
    name: string;
    lat: number;
    lng: number;
    radiusM: number;
    archivedAt: Date | null;
  };
  units: {
    id: string;
    organizationId: string;
    label: string;
    sortKey: string;
    /** A positive weight with six decimals. The shares of an organization need not sum to 100. */
    ownershipShare: string | null;
    archivedAt: Date | null;
  };
  /** One row for each unit that was renamed or deleted. */
  unitLabelChanges: { organizationId: string; unitId: string };
};
