import type { ServerModule } from '../serverModule';

export const profileModule: ServerModule<'profile'> = { key: 'profile', handlers: {} };
