import type { ServerModule } from '../serverModule';
import { organizationHandlers } from './organization.handlers';

export const organizationModule: ServerModule<'organization'> = {
  key: 'organization',
  handlers: organizationHandlers,
};
