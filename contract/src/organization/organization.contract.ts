import { createPageSchema, pageQuerySchema } from '../core/paging';
import { defineContract } from '../core/route';
import {
  createOrganizationSchema,
  organizationSchema,
  updateOrganizationSchema,
} from './organization.schemas';
import { createRoleSchema, roleSchema } from './role.schemas';
import { createUnitSchema, unitSchema } from './unit.schemas';

export const organizationContract = defineContract({
  key: 'organization',
  errors: { unit_label_taken: 409, role_name_taken: 409 },
  auditEvents: ['settings_changed'],
  routes: {
    createOrganization: {
      method: 'POST',
      path: '/organizations',
      summary: 'Create an organization, with the caller as its administrator',
      auth: 'user',
      body: createOrganizationSchema,
      response: organizationSchema,
      status: 201,
    },
    updateOrganization: {
      method: 'PATCH',
      path: '',
      summary: 'Change settings or modules',
      auth: 'member',
      permissions: ['organization:admin'],
      body: updateOrganizationSchema,
      response: organizationSchema,
    },
    listRoles: {
      method: 'GET',
      path: '/roles',
      summary: 'List roles',
      auth: 'member',
      permissions: ['organization:read', 'members:read', 'announcements:write'],
      query: pageQuerySchema,
      response: createPageSchema(roleSchema),
    },
    createRole: {
      method: 'POST',
      path: '/roles',
      summary: 'Create a custom role',
      auth: 'member',
      permissions: ['organization:admin'],
      body: createRoleSchema,
      response: roleSchema,
      status: 201,
    },
    createUnit: {
      method: 'POST',
      path: '/units',
      summary: 'Create a unit',
      auth: 'member',
      permissions: ['organization:write'],
      body: createUnitSchema,
      response: unitSchema,
      status: 201,
    },
  },
});
