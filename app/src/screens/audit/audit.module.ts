import type { AppModule } from '@apptypes/appModule';
import type { AuditParams } from './audit.params';
import { AuditLogScreen } from './AuditLogScreen';

export const auditModule: AppModule<AuditParams> = {
  key: 'audit',
  screens: {
    AuditLog: { component: AuditLogScreen, path: 'audit-log', access: ['organization:admin'] },
  },
  menuItems: [
    {
      screen: 'AuditLog',
      titleKey: 'organization.auditLog.title',
      icon: 'history',
      group: 'administration',
    },
  ],
};
