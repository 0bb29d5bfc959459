import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  browserPermissionHint: 'Permítelo en los ajustes de este sitio, junto a la barra de direcciones.',
};
