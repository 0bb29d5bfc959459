import { createIdempotently } from '../../http/idempotency';
import type { Handlers } from '../serverModule';
import {
  createOrganization,
  findUserOrganization,
  updateOrganization,
} from './organization.service';
import { findRole, listRoles } from './roles.repository';
import { createRole } from './roles.service';
import { findUnit } from './units.repository';
import { createUnit } from './units.service';

export const organizationHandlers: Handlers<'organization'> = {
  createOrganization: (request, context) =>
    createIdempotently(request, {
      create: id => createOrganization(context, id, request.body),
      findExisting: id => findUserOrganization(context, id),
    }),

  updateOrganization: ({ body }, context) => updateOrganization(context, body),

  listRoles: ({ query }, context) => listRoles(context, query),

  createRole: (request, context) =>
    createIdempotently(request, {
      create: id => createRole(context, id, request.body),
      findExisting: id => findRole(context, id),
    }),

  createUnit: (request, context) =>
    createIdempotently(request, {
      create: id => createUnit(context, id, request.body),
      findExisting: id => findUnit(context, id),
    }),
};
