import type { ServerModule } from '../serverModule';
import { listAuditEvents } from './audit.repository';

export const auditModule: ServerModule<'audit'> = {
  key: 'audit',
  handlers: { listAuditEvents: ({ query }, context) => listAuditEvents(context, query) },
};
