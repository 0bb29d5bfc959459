import type { NotificationType } from '@gatefold/contract';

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
    readAt: Date | null;
    createdAt: Date;
  };
};
