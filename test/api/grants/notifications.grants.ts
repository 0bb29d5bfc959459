export const grants = {
  'GET /me/notifications': 'user',
  'POST /me/notifications/read': 'user',
  'POST /me/notifications/:id/read': 'user',
  'GET /me/notification-settings': 'user',
  'PUT /me/notification-settings': 'user',
};
