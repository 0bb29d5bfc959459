import { defineContract } from '../core/route';

export const messagesContract = defineContract({ key: 'messages', routes: {} });
