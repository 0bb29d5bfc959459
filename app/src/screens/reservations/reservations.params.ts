export type ReservationsParams = Record<never, never>;
