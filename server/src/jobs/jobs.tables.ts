import type { JobQueue } from './defineJob';

export type JobsTables = {
  jobs: {
    id: string;
    type: string;
    queue: JobQueue;
    status: 'pending' | 'done' | 'failed';
    /** JSON. Cleared when the job finishes, because it can hold personal data. */
    payload: string | null;
    deduplicationKey: string | null;
    attemptCount: number;
    /** The due time, the end of the lease while the job runs, and then the time it finished. */
    runAt: Date;
  };
};
