export type AnnouncementsParams = {
  Announcements: undefined;
  AnnouncementForm: undefined;
  AnnouncementDetail: { announcementId: string };
  AnnouncementEdit: { announcementId: string };
};
