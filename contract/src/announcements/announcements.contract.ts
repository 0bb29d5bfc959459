import * as z from 'zod';
import { createPageSchema } from '../core/paging';
import { defineContract } from '../core/route';
import { idSchema } from '../core/schemas';
import {
  announcementDetailSchema,
  announcementQuerySchema,
  announcementSchema,
  createAnnouncementSchema,
  updateAnnouncementSchema,
} from './announcements.schemas';

export const announcementsContract = defineContract({
  key: 'announcements',
  notificationEvents: ['published'],
  auditEvents: ['published', 'updated', 'deleted'],
  homeSummary: z.object({ unreadCount: z.int(), unreadItems: z.array(announcementSchema) }),
  routes: {
    listAnnouncements: {
      method: 'GET',
      path: '/announcements',
      summary: 'List announcements, pinned first and then newest first',
      auth: 'member',
      permissions: ['announcements:read'],
      query: announcementQuerySchema,
      response: createPageSchema(announcementSchema).extend({ unreadCount: z.int() }),
    },
    createAnnouncement: {
      method: 'POST',
      path: '/announcements',
      summary: 'Publish an announcement',
      auth: 'member',
      permissions: ['announcements:write'],
      body: createAnnouncementSchema,
      response: announcementDetailSchema,
      status: 201,
    },
    getAnnouncement: {
      method: 'GET',
      path: '/announcements/:id',
      summary: 'Get an announcement',
      auth: 'member',
      permissions: ['announcements:read'],
      response: announcementDetailSchema,
    },
    updateAnnouncement: {
      method: 'PATCH',
      path: '/announcements/:id',
      summary: 'Edit or pin an own announcement, or any with announcements:admin',
      auth: 'member',
      permissions: ['announcements:write'],
      body: updateAnnouncementSchema,
      response: announcementDetailSchema,
    },
    deleteAnnouncement: {
      method: 'DELETE',
      path: '/announcements/:id',
      summary: 'Delete an own announcement, or any with announcements:admin',
      auth: 'member',
      permissions: ['announcements:write'],
    },
    markAnnouncementsRead: {
      method: 'POST',
      path: '/announcement-reads',
      summary: 'Mark one announcement as read, or all without announcementId',
      auth: 'member',
      permissions: ['announcements:read'],
      body: z.object({ announcementId: idSchema.optional() }),
    },
  },
});
