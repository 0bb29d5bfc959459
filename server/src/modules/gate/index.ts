import type { ServerModule } from '../serverModule';
import { updateAccessEvents } from './accessEvents.repository';
import { gateHandlers } from './gate.handlers';
import { getGateSummary } from './gateSummary.service';

export const gateModule: ServerModule<'gate'> = {
  key: 'gate',
  handlers: gateHandlers,
  getHomeSummary: getGateSummary,
  async erasePersonalData(context, memberId) {
    await updateAccessEvents(context, { memberId, kind: 'plate' }, { plate: null });
  },
};
