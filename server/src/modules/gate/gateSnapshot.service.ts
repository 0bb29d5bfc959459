import { addMilliseconds, GATE_SNAPSHOT_DURATION_MS, MINUTE_MS } from '@gatefold/contract';
import type { MemberContext } from '../../context';
import { ApiError } from '../../http/ApiError';
import type { ResponseBody } from '../serverModule';
import { listAllDenylistEntries } from './denylist.repository';
import { listSnapshotPasses, listSnapshotUnits } from './gatePasses.repository';
import { listOnSiteVisitors } from './onSite.repository';

const SNAPSHOT_ON_SITE_LIMIT = 500;

/** Covers a change that was stamped before the previous snapshot and committed after it. */
const SNAPSHOT_OVERLAP_MS = MINUTE_MS;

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
