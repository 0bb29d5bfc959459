import { defineContract } from '../core/route';

export const sosContract = defineContract({ key: 'sos', routes: {} });

export type SosRealtimeEvents = Record<never, never>;
