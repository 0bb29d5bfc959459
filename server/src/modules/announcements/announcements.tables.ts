import type { AnnouncementCategory } from '@gatefold/contract';

export type AnnouncementsTables = {
  announcements: {
    id: string;
    organizationId: string;
    authorMemberId: string;
    title: string;
    body: string;
    category: AnnouncementCategory;
    /** Stored, so that deleting the last role of an audience does not widen it to everyone. */
    isForEveryone: boolean;
    /** 1 when pinned, otherwise 0. It is a number because it is part of the feed's cursor. */
    pinRank: number;
    /** Null until the audience has been notified. */
    recipientCount: number | null;
    publishedAt: Date;
    editedAt: Date | null;
  };
  announcementRoles: { organizationId: string; announcementId: string; roleId: string };
  announcementReads: { organizationId: string; announcementId: string; memberId: string };
};
