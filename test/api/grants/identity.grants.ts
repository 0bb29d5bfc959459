export const grants = {
  'POST /auth/sign-up': 'public',
  'POST /auth/sign-in': 'public',
  'POST /auth/sign-out': 'user',
  'POST /auth/password-reset-requests': 'public',
  'POST /auth/password-resets': 'public',
  'GET /me': 'user',
};
