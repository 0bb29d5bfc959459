export type DeliveriesParams = Record<never, never>;
