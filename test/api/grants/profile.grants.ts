export const grants = {
  'PATCH /me': 'user',
  'PUT /me/email': 'user',
  'PUT /me/password': 'user',
  'GET /me/sessions': 'user',
  'DELETE /me/sessions': 'user',
  'DELETE /me/sessions/:id': 'user',
  'POST /me/deletion-request': 'user',
  'DELETE /me/deletion-request': 'user',
};
