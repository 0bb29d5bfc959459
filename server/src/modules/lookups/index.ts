import type { ServerModule } from '../serverModule';
import { listLocationOptions, listMemberOptions, listUnitOptions } from './lookups.repository';

export const lookupsModule: ServerModule<'lookups'> = {
  key: 'lookups',
  handlers: {
    listUnitOptions: ({ query }, context) => listUnitOptions(context, query),
    listMemberOptions: ({ query }, context) => listMemberOptions(context, query),
    listLocationOptions: ({ query }, context) => listLocationOptions(context, query),
  },
};
