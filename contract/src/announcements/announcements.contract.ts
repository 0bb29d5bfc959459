import { defineContract } from '../core/route';

export const announcementsContract = defineContract({ key: 'announcements', routes: {} });
