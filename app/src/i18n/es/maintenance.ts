import type { maintenance as english } from '../en/maintenance';

export const maintenance: typeof english = {};
