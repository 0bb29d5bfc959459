import type { ServerModule } from '../serverModule';

export const photosModule: ServerModule<'photos'> = { key: 'photos', handlers: {} };
