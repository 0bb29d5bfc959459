import type { assemblies as english } from '../en/assemblies';

export const assemblies: typeof english = {};
