import * as z from 'zod';
import { defineContract } from '../core/route';
import {
  passwordResetRequestSchema,
  passwordResetSchema,
  profileSchema,
  signInSchema,
  signUpSchema,
  userSchema,
} from './identity.schemas';

const newSessionSchema = z.object({ token: z.string(), user: userSchema });

export const identityContract = defineContract({
  key: 'identity',
  errors: { invalid_credentials: 401, email_taken: 409, reset_code_invalid: 422 },
  routes: {
    signUp: {
      method: 'POST',
      path: '/auth/sign-up',
      summary: 'Create an account and a session',
      auth: 'public',
      body: signUpSchema,
      response: newSessionSchema,
      status: 201,
    },
    signIn: {
      method: 'POST',
      path: '/auth/sign-in',
      summary: 'Create a session',
      auth: 'public',
      body: signInSchema,
      response: newSessionSchema,
    },
    signOut: {
      method: 'POST',
      path: '/auth/sign-out',
      summary: 'Revoke the current session',
      auth: 'user',
      allowsExpiredSession: true,
    },
    requestPasswordReset: {
      method: 'POST',
      path: '/auth/password-reset-requests',
      summary: 'Mail a reset code, if the address has an account',
      auth: 'public',
      body: passwordResetRequestSchema,
    },
    resetPassword: {
      method: 'POST',
      path: '/auth/password-resets',
      summary: 'Set a new password with a reset code and revoke every session',
      auth: 'public',
      body: passwordResetSchema,
    },
    getProfile: {
      method: 'GET',
      path: '/me',
      summary: 'Get the signed-in user and their memberships',
      auth: 'user',
      response: profileSchema,
    },
  },
});
