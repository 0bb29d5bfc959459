import type { ServerModule } from '../serverModule';
import { visitorsHandlers } from './visitors.handlers';
import { countPasses } from './visitors.repository';

export const visitorsModule: ServerModule<'visitors'> = {
  key: 'visitors',
  handlers: visitorsHandlers,
  getHomeSummary: async context => ({ activePassCount: await countPasses(context, 'active') }),
};
