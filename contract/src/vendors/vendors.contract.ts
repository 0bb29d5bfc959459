import { createPageSchema } from '../core/paging';
import { defineContract } from '../core/route';
import {
  createVendorSchema,
  updateVendorSchema,
  vendorDetailSchema,
  vendorQuerySchema,
  vendorSchema,
} from './vendors.schemas';

export const vendorsContract = defineContract({
  key: 'vendors',
  errors: {
    vendor_has_active_tickets: 409,
    vendor_has_history: 409,
    vendor_member_taken: 409,
    vendor_member_ineligible: 422,
  },
  auditEvents: [
    'created',
    'updated',
    'archived',
    'restored',
    'deleted',
    'member_linked',
    'member_unlinked',
  ],
  routes: {
    listVendors: {
      method: 'GET',
      path: '/vendors',
      summary: 'List vendors by name',
      auth: 'member',
      permissions: ['vendors:read'],
      query: vendorQuerySchema,
      response: createPageSchema(vendorSchema),
    },
    createVendor: {
      method: 'POST',
      path: '/vendors',
      summary: 'Create a vendor',
      auth: 'member',
      permissions: ['vendors:write'],
      body: createVendorSchema,
      response: vendorSchema,
      status: 201,
    },
    getVendor: {
      method: 'GET',
      path: '/vendors/:id',
      summary: 'Get a vendor and its linked members',
      auth: 'member',
      permissions: ['vendors:read'],
      response: vendorDetailSchema,
    },
    updateVendor: {
      method: 'PATCH',
      path: '/vendors/:id',
      summary: 'Edit a vendor, or archive or restore it with vendors:admin',
      auth: 'member',
      permissions: ['vendors:write'],
      body: updateVendorSchema,
      response: vendorSchema,
    },
    deleteVendor: {
      method: 'DELETE',
      path: '/vendors/:id',
      summary: 'Delete a vendor that never had a ticket',
      auth: 'member',
      permissions: ['vendors:admin'],
    },
    linkVendorMember: {
      method: 'PUT',
      path: '/vendors/:id/members/:memberId',
      summary: "Give a member the vendor's tickets; also needs maintenance admin",
      auth: 'member',
      permissions: ['vendors:write'],
    },
    unlinkVendorMember: {
      method: 'DELETE',
      path: '/vendors/:id/members/:memberId',
      summary: "End a member's access to the vendor's tickets; also needs maintenance admin",
      auth: 'member',
      permissions: ['vendors:write'],
    },
  },
});
