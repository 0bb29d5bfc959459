import { defineContract } from '../core/route';

export const photosContract = defineContract({ key: 'photos', routes: {} });
