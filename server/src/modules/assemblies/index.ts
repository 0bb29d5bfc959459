import type { ServerModule } from '../serverModule';
import { assembliesHandlers } from './assemblies.handlers';
import { getNextAssembly } from './assemblies.service';
import { handleMemberDeactivation, handleOwnershipEnd } from './proxies.service';
import { reminderJob } from './reminderJob';

export const assembliesModule: ServerModule<'assemblies'> = {
  key: 'assemblies',
  handlers: assembliesHandlers,
  jobs: [reminderJob],
  getHomeSummary: getNextAssembly,
  handleMemberDeactivation,
  handleOwnershipEnd,
};
