import { createIdempotently } from '../../http/idempotency';
import type { Handlers } from '../serverModule';
import { listVendorMembers } from './vendorMembers.repository';
import { linkVendorMember, unlinkVendorMember } from './vendorMembers.service';
import { findVendor, listVendors } from './vendors.repository';
import { createVendor, deleteVendor, getVendor, updateVendor } from './vendors.service';

export const vendorsHandlers: Handlers<'vendors'> = {
  listVendors: ({ query }, context) => listVendors(context, query),

  createVendor: (request, context) =>
    createIdempotently(request, {
      create: id => createVendor(context, id, request.body),
      findExisting: id => findVendor(context, id),
    }),

  getVendor: async ({ params }, context) => ({
    ...(await getVendor(context, params.id)),
    members: await listVendorMembers(context, params.id),
  }),

  updateVendor: ({ params, body }, context) => updateVendor(context, params.id, body),

  deleteVendor: ({ params }, context) => deleteVendor(context, params.id),

  linkVendorMember: ({ params }, context) => linkVendorMember(context, params.id, params.memberId),

  unlinkVendorMember: ({ params }, context) =>
    unlinkVendorMember(context, params.id, params.memberId),
};
