import type { ServerModule } from '../serverModule';
import { profileHandlers } from './profile.handlers';

export const profileModule: ServerModule<'profile'> = { key: 'profile', handlers: profileHandlers };
