import { requireFound } from '../../http/ApiError';
import { createIdempotently } from '../../http/idempotency';
import type { Handlers } from '../serverModule';
import { findLocation, listLocations } from './locations.repository';
import { createLocation, requireLocation, updateLocation } from './locations.service';
import { getOrganization, updateOrganizationRow } from './organization.repository';
import {
  createOrganization,
  findUserOrganization,
  updateOrganization,
} from './organization.service';
import { findRole, listRoles } from './roles.repository';
import { createRole, deleteRole, updateRole } from './roles.service';
import { findReadableUnit, getUnitTotals, listUnitMembers, listUnits } from './units.repository';
import {
  createUnit,
  createUnitRange,
  deleteUnit,
  requireReadableUnit,
  updateUnit,
} from './units.service';

export const organizationHandlers: Handlers<'organization'> = {
  createOrganization: (request, context) =>
    createIdempotently(request, {
      create: id => createOrganization(context, id, request.body),
      findExisting: id => findUserOrganization(context, id),
    }),
  getOrganization: async (_request, context) => ({
    ...(await getOrganization(context)),
    isSmsEnabled: context.smsGateway !== null,
  }),
  updateOrganization: ({ body }, context) => updateOrganization(context, body),
  dismissSetupChecklist: (_request, context) =>
    updateOrganizationRow(context, { isSetupDismissed: true }),

  listRoles: ({ query }, context) => listRoles(context, query),
  createRole: (request, context) =>
    createIdempotently(request, {
      create: id => createRole(context, id, request.body),
      findExisting: id => findRole(context, id),
    }),
  getRole: async ({ params }, context) => requireFound(await findRole(context, params.id), 'role'),
  updateRole: ({ params, body }, context) => updateRole(context, params.id, body),
  deleteRole: ({ params }, context) => deleteRole(context, params.id),

  listUnits: ({ query }, context) => listUnits(context, query),
  getUnitTotals: (_request, context) => getUnitTotals(context),
  createUnit: (request, context) =>
    createIdempotently(request, {
      create: id => createUnit(context, id, request.body),
      findExisting: id => findReadableUnit(context, id),
    }),
  createUnitRange: ({ body }, context) => createUnitRange(context, body),
  getUnit: ({ params }, context) => requireReadableUnit(context, params.id),
  async listUnitMembers({ params, query }, context) {
    await requireReadableUnit(context, params.id);
    return listUnitMembers(context, params.id, query);
  },
  updateUnit: ({ params, body }, context) => updateUnit(context, params.id, body),
  deleteUnit: ({ params }, context) => deleteUnit(context, params.id),

  listLocations: ({ query }, context) => listLocations(context, query),
  createLocation: (request, context) =>
    createIdempotently(request, {
      create: id => createLocation(context, id, request.body),
      findExisting: id => findLocation(context, id),
    }),
  getLocation: ({ params }, context) => requireLocation(context, params.id),
  updateLocation: ({ params, body }, context) => updateLocation(context, params.id, body),
};
