import type { ServerModule } from '../serverModule';

export const assembliesModule: ServerModule<'assemblies'> = { key: 'assemblies', handlers: {} };
