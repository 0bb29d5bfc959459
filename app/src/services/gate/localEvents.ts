import {
  WALK_IN_STAY_LIMIT_MS,
  type AccessEvent,
  type OnSiteVisitor,
  type RouteInput,
} from '@gatefold/contract';
import type { RootState } from '@store/createStore';
import type { GateCacheState } from '@store/gate.slice';
import type { OutboxEntry } from '@store/outbox.slice';
import { selectOrganizationId } from '@store/session.slice';
import type { GateCache } from './createGateCache';

export type AccessEventBody = RouteInput<'createAccessEvent'>['body'];

/** An access event as far as this device knows it. */
export type LocalEvent = OnSiteVisitor &
  Pick<AccessEvent, 'kind' | 'direction' | 'result' | 'reason'> &
  Pick<AccessEventBody, 'entryEventId' | 'accessRequestId'>;

export const getEntryBody = (entry: OutboxEntry): AccessEventBody =>
  entry.input.body as AccessEventBody;

/** The active organization's gate entries, oldest first, including the rejected ones. */
export function selectGateEntries(state: RootState): OutboxEntry[] {
  const organizationId = selectOrganizationId(state);
  return state.outbox.filter(
    entry => entry.routeName === 'createAccessEvent' && entry.organizationId === organizationId,
  );
}

export function buildLocalEvent(
  { id, occurredAt, label }: Pick<OutboxEntry, 'id' | 'occurredAt' | 'label'>,
  body: AccessEventBody,
  { findPass, units }: Pick<GateCache, 'findPass'> & Partial<Pick<GateCacheState, 'units'>>,
): LocalEvent {
  const pass = body.code ? findPass(body.code) : undefined;
  const isAllowed = body.decision === 'allow';
  return {
    id,
    at: occurredAt,
    kind: body.code ? 'pass' : 'walk_in',
    direction: body.direction,
    result: isAllowed ? 'allowed' : 'denied',
    reason: isAllowed ? null : (body.offline?.reason ?? 'guard_denied'),
    entryEventId: body.entryEventId,
    accessRequestId: body.accessRequestId,
    code: body.code ?? null,
    visitorName: pass?.visitorName ?? label ?? null,
    plate: pass?.plate ?? body.plate ?? null,
    unitLabel: pass?.unitLabel ?? units?.find(unit => unit.id === body.unitId)?.label ?? null,
    expectedExitAt:
      pass?.validTo ?? new Date(Date.parse(occurredAt) + WALK_IN_STAY_LIMIT_MS).toISOString(),
  };
}

/** The visitors on site after `event`, latest entry first. */
export function applyEventToVisitors(
  visitors: OnSiteVisitor[],
  event: LocalEvent,
): OnSiteVisitor[] {
  if (event.result === 'denied') return visitors;
  const otherVisitors = visitors.filter(
    ({ id, code }) =>
      id !== event.id && id !== event.entryEventId && !(code && code === event.code),
  );
  return event.direction === 'in' ? [event, ...otherVisitors] : otherVisitors;
}
