import type { ServerModule } from '../serverModule';

export const gateModule: ServerModule<'gate'> = { key: 'gate', handlers: {} };
