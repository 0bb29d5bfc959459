import type { ModuleKey, NotificationType } from '@gatefold/contract';
import type { Generated } from 'kysely';

export type NotificationsTables = {
  notifications: {
    id: string;
    userId: string;
    organizationId: string;
    type: NotificationType;
    recordId: string | null;
    subjectMemberId: string | null;
    /** `MessageParams` as JSON. */
    params: string;
    /** The user had muted its module, so it was not pushed. */
    isMuted: Generated<boolean>;
    readAt: Date | null;
    createdAt: Date;
  };
  notificationMutes: { userId: string; module: ModuleKey };
};
