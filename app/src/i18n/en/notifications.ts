export const notifications = {
  browserPermissionHint: 'Allow it in this site’s settings, next to your browser’s address bar.',
};
