export type VendorsTables = Record<never, never>;
