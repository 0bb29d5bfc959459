import { defineContract } from '../core/route';

export const profileContract = defineContract({ key: 'profile', routes: {} });
