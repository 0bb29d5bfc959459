import type { ServerModule } from '../serverModule';

export const vendorsModule: ServerModule<'vendors'> = { key: 'vendors', handlers: {} };
