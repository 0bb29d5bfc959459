import type { ServerModule } from '../serverModule';

export const incidentsModule: ServerModule<'incidents'> = { key: 'incidents', handlers: {} };
