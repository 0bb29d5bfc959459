import type { ServerModule } from '../serverModule';

export const accessModule: ServerModule<'access'> = { key: 'access', handlers: {} };
