import {
  buildLabelProofInput,
  calculateDistanceMeters,
  getReportedCoordinates,
  type CheckpointVisitRecord,
} from '@gatefold/contract';
import type { MemberContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { ApiError, requireFound } from '../../http/ApiError';
import { publishChange } from '../../realtime/publish';
import { createId } from '../../utils/ids';
import { hashSecret } from '../../utils/secrets';
import { attachPhotos, deletePhotos } from '../photos/photos.service';
import type { RequestBody } from '../serverModule';
import { insertVisit, setVisitNote, type StoredVisit } from './checkpointVisits.repository';
import type { StoredCheckpoint } from './roundRoutes.repository';
import { updateRuns, type RunRow } from './roundRuns.repository';
import { clampReportedTime, getRunProgress, lockOwnRun } from './roundRuns.service';
import { listVisitFlags, type TimedPosition } from './visitFlags';

type VisitBody = RequestBody<'createCheckpointVisit'>;
type VisitPosition = Pick<StoredVisit, 'lat' | 'lng' | 'accuracyM' | 'distanceM'>;

function getCheckpoint(checkpoints: readonly StoredCheckpoint[], index: number): StoredCheckpoint {
  const checkpoint = checkpoints[index];
  if (checkpoint) return checkpoint;
  throw new ApiError(
    'invalid_value',
    `checkpointIndex (${index}) must be less than ${checkpoints.length}`,
    {
      path: 'checkpointIndex',
    },
  );
}

/** A closed run accepts only a visit whose own `at` precedes its end. */
function resolveVisitTime(run: RunRow, reportedAt: Date | undefined, now: Date): Date {
  const at = clampReportedTime(reportedAt, run.startedAt, now);
  const closedAt = run.endedAt ?? run.deadlineAt;
  if (at > closedAt || (run.endedAt && !reportedAt))
    throw new ApiError(
      'round_closed',
      `at (${at.toISOString()}) must precede the end of the run (${closedAt.toISOString()})`,
    );
  return at;
}

function verifyPresence(
  runId: string,
  checkpoint: StoredCheckpoint,
  body: VisitBody,
): VisitPosition {
  if (checkpoint.labelText) {
    if (body.labelProof !== hashSecret(buildLabelProofInput(runId, checkpoint.labelText)))
      throw new ApiError(
        'invalid_checkpoint_label',
        `labelProof does not match the label of checkpoint ${body.checkpointIndex}`,
      );
    return { lat: null, lng: null, accuracyM: null, distanceM: null };
  }

  const coordinates = getReportedCoordinates(body);
  if (!coordinates)
    throw new ApiError('required', 'lat and lng are required for a checkpoint without a label', {
      path: 'lat',
    });
  const distanceM = calculateDistanceMeters(checkpoint, coordinates);
  if (distanceM > checkpoint.radiusM)
    throw new ApiError(
      'outside_radius',
      `The distance (${distanceM.toFixed(1)} m) exceeds radiusM (${checkpoint.radiusM})`,
    );
  return { ...coordinates, distanceM, accuracyM: body.accuracyM ?? null };
}

/** A scanned label places the guard somewhere within the radius of its checkpoint. */
function locateVisit(
  visit: Omit<StoredVisit, 'flags'>,
  checkpoints: readonly StoredCheckpoint[],
): TimedPosition {
  const coordinates = getReportedCoordinates(visit);
  if (coordinates) return { ...coordinates, at: visit.at, accuracyM: visit.accuracyM ?? 0 };
  const { lat, lng, radiusM } = getCheckpoint(checkpoints, visit.checkpointIndex);
  return { lat, lng, at: visit.at, accuracyM: radiusM };
}

function publishVisitChange(context: MemberContext): void {
  publishChange(
    context,
    { permissions: ['rounds:admin'], memberIds: [context.member.id] },
    'rounds',
  );
}

/** A checkpoint has one visit in a run, so a repeat is recognized with or without a client-made `id`. */
export function recordVisit(
  context: MemberContext,
  runId: string,
  body: VisitBody,
): Promise<{ visit: CheckpointVisitRecord; isRepeat: boolean }> {
  const { id = createId(), checkpointIndex, note = null, photoIds = [], isMocked } = body;
  return runInTransaction(context, async context => {
    const run = await lockOwnRun(context, runId);
    const { checkpoints, visits } = await getRunProgress(context, run);
    const checkpoint = getCheckpoint(checkpoints, checkpointIndex);
    const position = verifyPresence(runId, checkpoint, body);
    const storedVisit = visits.find(other => other.checkpointIndex === checkpointIndex);
    if (storedVisit) return { visit: storedVisit, isRepeat: true };

    const receivedAt = context.clock.now();
    const at = resolveVisitTime(run, body.at, receivedAt);
    const visit = { ...position, id, checkpointIndex, at, receivedAt, note };
    const flags = listVisitFlags(
      { ...locateVisit(visit, checkpoints), isMocked },
      checkpoint.radiusM,
      visits.map(other => locateVisit(other, checkpoints)),
    );
    await insertVisit(context, runId, { ...visit, flags });
    await attachPhotos(context, photoIds, { module: 'rounds', recordId: runId, entryId: id });

    const visitCount = visits.length + 1;
    const lastVisitAt = new Date(Math.max(at.getTime(), visits.at(-1)?.at.getTime() ?? 0));
    await updateRuns(
      context,
      { id: runId },
      {
        visitCount,
        isFlagged: run.isFlagged || flags.length > 0,
        ...(visitCount === checkpoints.length && { status: 'completed', endedAt: lastVisitAt }),
      },
    );
    publishVisitChange(context);
    return { visit: { ...visit, flags, photoIds }, isRepeat: false };
  });
}

export function updateVisit(
  context: MemberContext,
  runId: string,
  checkpointIndex: number,
  body: RequestBody<'updateCheckpointVisit'>,
): Promise<CheckpointVisitRecord> {
  return runInTransaction(context, async context => {
    const { visits } = await getRunProgress(context, await lockOwnRun(context, runId));
    const visit = requireFound(
      visits.find(other => other.checkpointIndex === checkpointIndex),
      'visit',
    );
    const { note = visit.note, photoIds = visit.photoIds } = body;
    await setVisitNote(context, visit.id, note);
    await deletePhotos(
      context,
      visit.photoIds.filter(id => !photoIds.includes(id)),
    );
    await attachPhotos(context, photoIds, {
      module: 'rounds',
      recordId: runId,
      entryId: visit.id,
    });
    publishVisitChange(context);
    return { ...visit, note, photoIds };
  });
}
