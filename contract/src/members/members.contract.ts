import { defineContract } from '../core/route';
import {
  inviteMemberSchema,
  joinOrganizationSchema,
  memberSchema,
  updateMemberSchema,
} from './members.schemas';

export const membersContract = defineContract({
  key: 'members',
  errors: { invite_code_invalid: 404, already_member: 409 },
  notificationEvents: ['approved'],
  routes: {
    inviteMember: {
      method: 'POST',
      path: '/members',
      summary: 'Invite a person',
      auth: 'member',
      permissions: ['members:write'],
      body: inviteMemberSchema,
      response: memberSchema,
      status: 201,
    },
    updateMember: {
      method: 'PATCH',
      path: '/members/:id',
      summary: 'Approve, suspend or change a member',
      auth: 'member',
      permissions: ['members:admin'],
      body: updateMemberSchema,
      response: memberSchema,
    },
    joinOrganization: {
      method: 'POST',
      path: '/memberships',
      summary: 'Ask to join an organization with an invite code',
      auth: 'user',
      body: joinOrganizationSchema,
      response: memberSchema,
      status: 201,
    },
  },
});
