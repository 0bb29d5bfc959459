import { createIdempotently } from '../../http/idempotency';
import type { Handlers } from '../serverModule';
import { findAccessPoint, listAccessPoints } from './accessPoints.repository';
import { createAccessPoint, deleteAccessPoint, renameAccessPoint } from './accessPoints.service';
import { findCredential, listCredentials } from './credentials.repository';
import { createCredential, getCredential, updateCredential } from './credentials.service';

export const accessHandlers: Handlers<'access'> = {
  listAccessPoints: ({ query }, context) => listAccessPoints(context, query),

  createAccessPoint: (request, context) =>
    createIdempotently(request, {
      create: id => createAccessPoint(context, { id, name: request.body.name }),
      findExisting: id => findAccessPoint(context, id),
    }),

  updateAccessPoint: ({ params, body }, context) =>
    renameAccessPoint(context, { id: params.id, name: body.name }),

  deleteAccessPoint: ({ params }, context) => deleteAccessPoint(context, params.id),

  listCredentials: ({ query }, context) => listCredentials(context, query),

  createCredential: (request, context) =>
    createIdempotently(request, {
      create: id => createCredential(context, id, request.body),
      findExisting: id => findCredential(context, id),
    }),

  getCredential: ({ params }, context) => getCredential(context, params.id),

  updateCredential: ({ params, body }, context) => updateCredential(context, params.id, body),

  reportCredentialLost: ({ params }, context) =>
    updateCredential(context, params.id, { status: 'lost' }),
};
