import type { ServerModule } from '../serverModule';
import { membersHandlers } from './members.handlers';

export const membersModule: ServerModule<'members'> = { key: 'members', handlers: membersHandlers };
