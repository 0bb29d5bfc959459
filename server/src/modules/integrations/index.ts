import type { ServerModule } from '../serverModule';
import { integrationsHandlers } from './integrations.handlers';

export const integrationsModule: ServerModule<'integrations'> = {
  key: 'integrations',
  handlers: integrationsHandlers,
};
