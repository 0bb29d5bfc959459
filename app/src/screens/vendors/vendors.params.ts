export type VendorsParams = Record<never, never>;
