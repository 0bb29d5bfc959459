import { createPageSchema, pageQuerySchema } from '../core/paging';
import { defineContract } from '../core/route';
import { userSchema } from '../identity';
import {
  changeEmailSchema,
  changePasswordSchema,
  deviceSessionSchema,
  updateProfileSchema,
} from './profile.schemas';

export const profileContract = defineContract({
  key: 'profile',
  errors: { current_password_incorrect: 422 },
  routes: {
    updateProfile: {
      method: 'PATCH',
      path: '/me',
      summary: 'Change the name, phone or language',
      auth: 'user',
      body: updateProfileSchema,
      response: userSchema,
    },
    changeEmail: {
      method: 'PUT',
      path: '/me/email',
      summary: 'Change the e-mail address',
      auth: 'user',
      body: changeEmailSchema,
      response: userSchema,
    },
    changePassword: {
      method: 'PUT',
      path: '/me/password',
      summary: 'Change the password and revoke every other session',
      auth: 'user',
      body: changePasswordSchema,
    },
    listSessions: {
      method: 'GET',
      path: '/me/sessions',
      summary: 'List signed-in devices, newest first',
      auth: 'user',
      query: pageQuerySchema,
      response: createPageSchema(deviceSessionSchema),
    },
    revokeSession: {
      method: 'DELETE',
      path: '/me/sessions/:id',
      summary: 'Sign out one device',
      auth: 'user',
    },
    revokeOtherSessions: {
      method: 'DELETE',
      path: '/me/sessions',
      summary: 'Sign out every other device',
      auth: 'user',
    },
    requestDeletion: {
      method: 'POST',
      path: '/me/deletion-request',
      summary: 'Ask for the deletion of the account and its personal data',
      auth: 'user',
      response: userSchema,
    },
    withdrawDeletionRequest: {
      method: 'DELETE',
      path: '/me/deletion-request',
      summary: 'Withdraw the deletion request',
      auth: 'user',
    },
  },
});
