import type { reservations as english } from '../en/reservations';

export const reservations: typeof english = {};
