import type { ServerModule } from '../serverModule';

export const roundsModule: ServerModule<'rounds'> = { key: 'rounds', handlers: {} };
