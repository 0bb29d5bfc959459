import { deleteMemberPhotos } from '../photos/photos.service';
import type { ServerModule } from '../serverModule';
import { eraseGuardVisits } from './checkpointVisits.repository';
import { roundDeadlinesJob } from './roundDeadlines';
import { findRun, updateRuns } from './roundRuns.repository';
import { roundsHandlers } from './rounds.handlers';
import { setScheduleGuard } from './roundSchedules.repository';
import { getRoundsHomeSummary } from './supervision.service';

export const roundsModule: ServerModule<'rounds'> = {
  key: 'rounds',
  handlers: roundsHandlers,
  recurringJobs: [roundDeadlinesJob],
  getHomeSummary: getRoundsHomeSummary,
  canReadRecord: async (context, runId) => Boolean(await findRun(context, runId)),
  handleMemberDeactivation: (context, guardId) => setScheduleGuard(context, { guardId }, null),
  async erasePersonalData(context, guardId) {
    await eraseGuardVisits(context, guardId);
    await updateRuns(context, { guardId }, { note: null });
    await deleteMemberPhotos(context, guardId, 'rounds');
  },
};
