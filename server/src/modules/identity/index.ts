import type { ServerModule } from '../serverModule';
import { identityHandlers } from './identity.handlers';
import { resetMailJob } from './passwordReset.service';

export const identityModule: ServerModule<'identity'> = {
  key: 'identity',
  handlers: identityHandlers,
  jobs: [resetMailJob],
};
