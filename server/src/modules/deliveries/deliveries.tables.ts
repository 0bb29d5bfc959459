export type DeliveriesTables = Record<never, never>;
