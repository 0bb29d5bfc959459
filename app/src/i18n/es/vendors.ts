import type { vendors as english } from '../en/vendors';

export const vendors: typeof english = {};
