import type { audit as english } from '../en/audit';

export const audit: typeof english = {
  actor: 'Modificado por',
  anyone: 'Cualquier persona',
  automatic: 'Automático',
  unknownAction: 'Hizo un cambio',
  empty: 'Aquí aparecen los cambios que hace la administración.',
};
