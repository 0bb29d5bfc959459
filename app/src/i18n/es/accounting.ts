import type { accounting as english } from '../en/accounting';

export const accounting: typeof english = {};
