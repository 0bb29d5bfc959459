import {
  addMilliseconds,
  GATE_SNAPSHOT_DURATION_MS,
  hasPermission,
  MINUTE_MS,
  type AccessEventRecord,
  type HomeSummaryRecord,
} from '@gatefold/contract';
import type { MemberContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { ApiError } from '../../http/ApiError';
import { addDays, getLocalDate } from '../../utils/calendar';
import type { RequestBody, ResponseBody } from '../serverModule';
import { countDailyEntries, countOpenConflicts } from './accessEvents.repository';
import { getAccessEvent, type AccessAttempt } from './accessEvents.service';
import { listAllDenylistEntries } from './denylist.repository';
import { listSnapshotPasses, listSnapshotUnits } from './gatePasses.repository';
import { countOnSiteVisitors, listOnSiteVisitors } from './onSite.repository';
import { recordPassAttempt } from './passAttempts.service';
import { applyAccessRequest, recordWalkIn, recordWalkInExit } from './walkIns.service';

const CHART_DAY_COUNT = 7;
const SNAPSHOT_ON_SITE_LIMIT = 500;

/** Covers a change that was stamped before the previous snapshot and committed after it. */
const SNAPSHOT_OVERLAP_MS = MINUTE_MS;

/** The hot path builds its response from what it has already read. */
async function recordCodeEvent(
  context: MemberContext,
  attempt: AccessAttempt,
  code: string,
): Promise<AccessEventRecord> {
  const { event, pass } = await recordPassAttempt(context, { ...attempt, kind: 'pass', code });
  if (!pass || event.uploaderMemberId) return getAccessEvent(context, event.id);
  return {
    ...event,
    code,
    passId: pass.id,
    visitorName: pass.visitorName,
    plate: pass.plate,
    memberId: pass.hostMemberId,
    memberName: pass.hostName,
    unitId: pass.unitId,
    unitLabel: pass.unitLabel,
    guardMemberId: context.member.id,
    guardName: context.member.fullName,
    note: event.note ?? null,
    uploaderMemberId: null,
    uploaderName: null,
    accessPointName: null,
    integrationName: null,
  };
}

export function createAccessEvent(
  outerContext: MemberContext,
  id: string,
  body: RequestBody<'createAccessEvent'>,
): Promise<AccessEventRecord> {
  const { code, entryEventId, accessRequestId, offline, ...fields } = body;
  const { member, clock } = outerContext;

  return runInTransaction(outerContext, async context => {
    const now = clock.now();
    const attempt: AccessAttempt = {
      ...fields,
      id,
      kind: 'walk_in',
      at: offline && offline.at < now ? offline.at : now,
      guardMemberId: offline?.guardMemberId ?? member.id,
      uploaderMemberId: offline && member.id,
      offlineReason: offline?.reason,
    };
    if (entryEventId) {
      const entry = await getAccessEvent(context, entryEventId);
      if (entry.passId && entry.code) return recordCodeEvent(context, attempt, entry.code);
      await recordWalkInExit(context, attempt, entry);
    } else if (code) {
      return recordCodeEvent(context, attempt, code);
    } else {
      await recordWalkIn(
        context,
        accessRequestId ? await applyAccessRequest(context, attempt, accessRequestId) : attempt,
      );
    }
    return getAccessEvent(context, id);
  });
}

export async function getGateSnapshot(
  context: MemberContext,
  changedSince: Date | undefined,
): Promise<ResponseBody<'getGateSnapshot'>> {
  const generatedAt = context.clock.now();
  if (changedSince && changedSince < addMilliseconds(generatedAt, -GATE_SNAPSHOT_DURATION_MS))
    throw new ApiError(
      'invalid_value',
      `changedSince (${changedSince.toISOString()}) must be within the last 36 hours`,
      { path: 'changedSince' },
    );

  const [passes, denylist, onSitePage, units] = await Promise.all([
    listSnapshotPasses(
      context,
      generatedAt,
      changedSince && addMilliseconds(changedSince, -SNAPSHOT_OVERLAP_MS),
    ),
    listAllDenylistEntries(context),
    listOnSiteVisitors(context, { limit: SNAPSHOT_ON_SITE_LIMIT }),
    changedSince ? [] : listSnapshotUnits(context),
  ]);
  return { generatedAt, passes, denylist, onSiteVisitors: onSitePage.items, units };
}

export async function getGateSummary(context: MemberContext): Promise<HomeSummaryRecord['gate']> {
  const today = getLocalDate(context.clock.now(), context.timeZone);
  const dates = Array.from({ length: CHART_DAY_COUNT }, (_, index) =>
    addDays(today, index + 1 - CHART_DAY_COUNT),
  );
  const [onSiteCount, dailyEntries, openConflictCount] = await Promise.all([
    countOnSiteVisitors(context),
    countDailyEntries(context, dates),
    hasPermission(context.member, 'gate:admin') ? countOpenConflicts(context) : 0,
  ]);
  return { onSiteCount, dailyEntries, openConflictCount };
}
