import type { ServerModule } from '../serverModule';

export const deliveriesModule: ServerModule<'deliveries'> = { key: 'deliveries', handlers: {} };
