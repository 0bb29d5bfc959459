import { DAY_MS } from '@gatefold/contract';
import { createPruningJob } from './createPruningJob';
import { JOB_QUEUES } from './defineJob';

/** Operational data expires. The records of an organization are kept. */
export const pruningJobs = [
  createPruningJob('retention.jobs', 7 * DAY_MS, (database, cutoff) =>
    database
      .deleteFrom('jobs')
      .where('status', 'in', ['done', 'failed'])
      .where('queue', 'in', JOB_QUEUES)
      .where('runAt', '<', cutoff),
  ),
  createPruningJob('retention.sessions', 30 * DAY_MS, (database, cutoff) =>
    database.deleteFrom('sessions').where('revokedAt', '<', cutoff),
  ),
  createPruningJob('retention.notifications', 180 * DAY_MS, (database, cutoff) =>
    database.deleteFrom('notifications').where('createdAt', '<', cutoff),
  ),
  createPruningJob('retention.integration_events', 90 * DAY_MS, (database, cutoff) =>
    database.deleteFrom('integrationEvents').where('at', '<', cutoff),
  ),
];
