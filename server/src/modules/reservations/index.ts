import type { ServerModule } from '../serverModule';

export const reservationsModule: ServerModule<'reservations'> = {
  key: 'reservations',
  handlers: {},
};
