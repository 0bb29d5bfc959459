import type { rounds as english } from '../en/rounds';

export const rounds: typeof english = {};
