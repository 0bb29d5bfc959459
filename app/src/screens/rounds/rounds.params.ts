import type { RoundOutcome } from '@gatefold/contract';

export type RoundsParams = {
  Rounds: undefined;
  RoundWalk: undefined;
  RoundRuns: { status?: RoundOutcome } | undefined;
  RoundRunDetail: { runId: string };
  RoundRoutes: undefined;
  RoundRouteForm: undefined;
  RoundRouteEdit: { routeId: string };
  RoundRouteDetail: { routeId: string };
  RoundScheduleForm: { routeId: string; scheduleId?: string };
};
