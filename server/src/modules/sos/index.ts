import type { ServerModule } from '../serverModule';

export const sosModule: ServerModule<'sos'> = { key: 'sos', handlers: {} };
