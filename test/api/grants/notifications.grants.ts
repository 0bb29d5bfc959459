export const grants = { 'GET /me/notifications': 'user' };
