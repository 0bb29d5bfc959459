export type ReservationsTables = Record<never, never>;
