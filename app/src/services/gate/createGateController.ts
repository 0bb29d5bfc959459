import {
  evaluatePassValidity,
  GATE_SNAPSHOT_DURATION_MS,
  type AccessDirection,
  type AccessEvent,
  type AccessOutcome,
  type GatePass,
  type PassValidation,
  type RouteInput,
  type RouteName,
  type RouteResult,
} from '@gatefold/contract';
import { selectGateCache, selectIsGateOnline, updateGate } from '@store/gate.slice';
import type { OutboxEntry } from '@store/outbox.slice';
import { selectActiveMembership } from '@store/session.slice';
import { RequestError } from '../api.errors';
import { invalidateTopics } from '../queryCache';
import type { Controller, RuntimeCore } from '../runtime.types';
import { findDenylistNote } from './cacheQueries';
import { createCacheSynchronizer } from './createCacheSynchronizer';
import { createGateCache, type GateCache } from './createGateCache';
import {
  applyEventToVisitors,
  buildLocalEvent,
  getEntryBody,
  selectGateEntries,
  type AccessEventBody,
} from './localEvents';

/** A queue of cars cannot wait for the 15 s of other requests. */
const GATE_TIMEOUT_MS = 3000;

/** The `source` is `none` when the server is unreachable and the cache cannot decide. */
export type GateVerdict = PassValidation & {
  code: string;
  direction: AccessDirection;
  source: 'server' | 'cache' | 'none';
};

export type GateController = Controller &
  Pick<GateCache, 'findPass' | 'listPasses'> & {
    refreshCache(): Promise<void>;
    /** `code` is normalized. An invalid code for entry logs a denied event. */
    checkCode(code: string, direction: AccessDirection): Promise<GateVerdict>;
    /** Sends a decision, or queues it. An entry on a pass is validated again. */
    recordEvent(body: AccessEventBody, label?: string): Promise<AccessOutcome>;
  };

type EventContext = Pick<OutboxEntry, 'id' | 'organizationId' | 'occurredAt' | 'label'>;

function markPassUsed(pass: GatePass, lastEntryAt: string): GatePass {
  return pass.multiUse || pass.status === 'revoked'
    ? pass
    : { ...pass, status: 'used', lastEntryAt };
}

export function createGateController(core: RuntimeCore): GateController {
  const { device, store, api, outbox, queryClient, addCleanup } = core;
  const { createId } = device.randomSource;
  const cache = createGateCache(core);
  const { startSynchronizing, refreshCache } = createCacheSynchronizer(core, cache);
  let restoration = Promise.resolve();

  const getServerTimeMs = (): number =>
    Date.now() + (store.getState().gate.cache?.clockOffsetMs ?? 0);

  /** While events wait in the queue, the server's state is behind this device's. */
  const isServerCurrent = (): boolean =>
    selectIsGateOnline(store.getState()) &&
    selectGateEntries(store.getState()).every(entry => entry.rejection);

  /** Resolves to undefined when the server fails or does not answer in time. */
  async function callServer<Name extends RouteName>(
    name: Name,
    input: RouteInput<Name>,
  ): Promise<RouteResult<Name> | undefined> {
    const request = new AbortController();
    const cancelTimeout = device.scheduler.scheduleCallback(GATE_TIMEOUT_MS, () => request.abort());
    try {
      return await api.call(name, input, { signal: request.signal });
    } catch (error) {
      if (error instanceof RequestError) throw error;
      store.dispatch(updateGate({ isServerResponsive: false }));
      return undefined;
    } finally {
      cancelTimeout();
    }
  }

  function evaluateCachedPass(
    code: string,
    direction: AccessDirection,
  ): PassValidation | undefined {
    const state = selectGateCache(store.getState());
    const cachedPass = cache.findPass(code);
    const timeMs = getServerTimeMs();
    if (
      !state ||
      !cachedPass ||
      timeMs > Date.parse(state.fullSnapshotAt) + GATE_SNAPSHOT_DURATION_MS
    )
      return undefined;

    const queuedEntry = selectGateEntries(store.getState()).find(entry => {
      const body = getEntryBody(entry);
      return body.code === code && body.direction === 'in' && body.decision === 'allow';
    });
    const pass = queuedEntry ? markPassUsed(cachedPass, queuedEntry.occurredAt) : cachedPass;
    return {
      ...evaluatePassValidity(pass, {
        direction,
        timeMs,
        denylistNote: findDenylistNote(state.denylist, pass),
      }),
      pass,
    };
  }

  /** Captures who acts and when, before a request that can take seconds to fail. */
  function createEventContext(
    id = createId(),
    label?: string,
  ): EventContext & { guardMemberId: string } {
    const membership = selectActiveMembership(store.getState());
    if (!membership) throw new Error('A gate event requires an active membership');
    return {
      id,
      label,
      organizationId: membership.organizationId,
      guardMemberId: membership.id,
      occurredAt: new Date(getServerTimeMs()).toISOString(),
    };
  }

  function enqueueEvent(
    { guardMemberId, ...entry }: EventContext & { guardMemberId: string },
    body: AccessEventBody,
    reason?: AccessOutcome['reason'],
  ): Promise<void> {
    return outbox.enqueueEntry({
      ...entry,
      queue: 'gate',
      routeName: 'createAccessEvent',
      transferPermission: 'gate:write',
      input: {
        body: { ...body, id: entry.id, offline: { at: entry.occurredAt, guardMemberId, reason } },
      },
    });
  }

  /** Keeps the cache correct if the connection drops before the next snapshot. */
  async function cacheStoredEvent(
    event: AccessEvent,
    context: EventContext,
    body: AccessEventBody,
  ): Promise<void> {
    const state = selectGateCache(store.getState());
    if (state?.organizationId !== context.organizationId || event.result === 'denied') return;
    const pass = event.code && event.direction === 'in' ? cache.findPass(event.code) : undefined;
    const localEvent = buildLocalEvent(context, body, { ...cache, units: state.units });
    await cache.saveCache(
      { ...state, onSiteVisitors: applyEventToVisitors(state.onSiteVisitors, localEvent) },
      pass ? [markPassUsed(pass, event.at)] : [],
    );
  }

  async function handleDelivery(event: AccessEvent, entry: OutboxEntry): Promise<void> {
    const body = getEntryBody(entry);
    await restoration;
    // The server had denied a request whose response was lost, and the guard admitted the visitor.
    if (body.offline && body.decision === 'allow' && event.result === 'denied')
      await enqueueEvent(
        { ...entry, id: createId(), guardMemberId: body.offline.guardMemberId },
        body,
      );
    else await cacheStoredEvent(event, entry, body);
  }

  return {
    refreshCache,
    findPass: cache.findPass,
    listPasses: cache.listPasses,
    async start() {
      // Not awaited, because reading thousands of passes must not delay an SOS at start-up.
      restoration = startSynchronizing();
      addCleanup(outbox.subscribeToDeliveries('createAccessEvent', handleDelivery));
    },

    async checkCode(code, direction) {
      await restoration;
      const cachedVerdict = evaluateCachedPass(code, direction);
      const context = createEventContext(undefined, cachedVerdict?.pass?.visitorName);
      const shouldAskServer = cachedVerdict
        ? isServerCurrent()
        : store.getState().connection.isOnline;
      const serverVerdict =
        shouldAskServer &&
        (await callServer('validatePass', { body: { id: context.id, code, direction } }));

      if (serverVerdict) {
        const state = selectGateCache(store.getState());
        if (serverVerdict.pass && state?.organizationId === context.organizationId)
          void cache.saveCache(state, [serverVerdict.pass]);
        if (!serverVerdict.valid) void invalidateTopics(queryClient, ['gate']);
        return { ...serverVerdict, code, direction, source: 'server' };
      }
      if (!cachedVerdict)
        return {
          code,
          direction,
          source: 'none',
          valid: false,
          reason: null,
          pass: null,
          denylistNote: null,
          isOverridable: false,
        };
      if (!cachedVerdict.valid)
        void enqueueEvent(context, { code, direction, decision: 'deny' }, cachedVerdict.reason);
      return { ...cachedVerdict, code, direction, source: 'cache' };
    },

    async recordEvent(body, label = body.visitorName ?? body.code) {
      await restoration;
      const context = createEventContext(body.id, label);
      const event =
        isServerCurrent() &&
        (await callServer('createAccessEvent', { body: { ...body, id: context.id } }));
      if (event) {
        void cacheStoredEvent(event, context, body);
        void invalidateTopics(queryClient, ['gate', 'visitors']);
        return event;
      }

      const verdict = body.code ? evaluateCachedPass(body.code, body.direction) : undefined;
      const isOverridden = verdict?.isOverridable && body.note;
      const reason =
        (!isOverridden && verdict?.reason) || (body.decision === 'deny' ? 'guard_denied' : null);
      await enqueueEvent(context, { ...body, decision: reason ? 'deny' : 'allow' }, reason);
      return { result: reason ? 'denied' : 'allowed', reason };
    },
  };
}
