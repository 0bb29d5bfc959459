import type { ServerModule } from '../serverModule';

export const integrationsModule: ServerModule<'integrations'> = {
  key: 'integrations',
  handlers: {},
};
