import { hasPermission } from '@gatefold/contract';
import type { ServerModule } from '../serverModule';
import { sosHandlers } from './sos.handlers';
import { escalationJob, smsJob, testExpiryJob } from './sos.jobs';
import { countConsoleAlerts, lockActiveAlerts, updateAlerts } from './sosAlerts.repository';
import { discardAlert } from './sosChanges';
import { reopenOrphanedAlerts } from './sosDispatch.service';
import { notificationJob } from './sosNotificationJob';

export const sosModule: ServerModule<'sos'> = {
  key: 'sos',
  handlers: sosHandlers,
  jobs: [notificationJob, smsJob, escalationJob, testExpiryJob],

  getHomeSummary: async context =>
    hasPermission(context.member, 'sos:read')
      ? { consoleAlertCount: await countConsoleAlerts(context) }
      : undefined,

  handleMemberDeactivation: reopenOrphanedAlerts,

  async erasePersonalData(context, memberId) {
    await updateAlerts(
      context,
      { memberId },
      {
        lat: null,
        lng: null,
        accuracyM: null,
        lastLocationAt: null,
        unitId: null,
        resolvedNote: null,
      },
    );
    for (const alert of await lockActiveAlerts(context, 'memberId', memberId))
      await discardAlert(context, alert.id);
  },
};
