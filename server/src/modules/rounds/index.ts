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
  handleMemberDeactivation: (context, guardMemberId) =>
    setScheduleGuard(context, { guardMemberId }, null),
  async erasePersonalData(context, guardMemberId) {
    await eraseGuardVisits(context, guardMemberId);
    await updateRuns(context, { guardMemberId }, { note: null });
    await deleteMemberPhotos(context, guardMemberId, 'rounds');
  },
};
