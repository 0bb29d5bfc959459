import type { ServerModule } from '../serverModule';

export const accountingModule: ServerModule<'accounting'> = { key: 'accounting', handlers: {} };
