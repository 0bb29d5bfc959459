import {
  addMilliseconds,
  hasAnyPermission,
  idSchema,
  isPermissionEnabled,
  MINUTE_MS,
  type ModuleKey,
  type Permission,
  type RouteDefinition,
} from '@gatefold/contract';
import type { FastifyRequest } from 'fastify';
import type { EquipmentContext, MemberContext, ServerContext, UserContext } from '../context';
import { isSessionExpired, isSessionTouchDue } from '../modules/identity/sessionExpiry';
import { touchSessions, type SessionWithMembership } from '../modules/identity/sessions.repository';
import {
  findIntegrationByKeyHash,
  updateActiveIntegration,
} from '../modules/integrations/integrations.repository';
import { hashSecret } from '../utils/secrets';
import { ApiError } from './ApiError';
import { enforceRateLimit } from './rateLimits';

function authorizeMember(
  context: UserContext,
  membership: SessionWithMembership | undefined,
  requiredPermissions: readonly Permission[],
): MemberContext {
  if (!membership?.organizationId || !membership.timeZone || !membership.memberId)
    throw new ApiError('not_found', 'organization was not found');
  const { organizationId, timeZone, memberId, memberStatus, roleId } = membership;
  if (memberStatus !== 'active' || !roleId)
    throw new ApiError('membership_inactive', `Membership status is ${memberStatus}`);

  const member = {
    id: memberId,
    roleId,
    fullName: membership.fullName ?? '',
    permissions: JSON.parse(membership.permissions ?? '{}'),
    modules: (membership.modules?.split(',') ?? []) as ModuleKey[],
  };
  if (!hasAnyPermission(member, requiredPermissions)) {
    const requirement = requiredPermissions.join(' or ');
    throw requiredPermissions.some(permission => isPermissionEnabled(member.modules, permission))
      ? new ApiError('permission_denied', `Route requires ${requirement}`)
      : new ApiError('module_disabled', `The module of ${requirement} is disabled`);
  }
  return Object.assign(context, { organizationId, timeZone, member });
}

async function authorizeSession(
  context: ServerContext,
  request: FastifyRequest,
  route: RouteDefinition,
): Promise<UserContext> {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const { organizationId } = request.params as { organizationId?: string };
  const { session, membership } = token
    ? await context.loadSession({
        tokenHash: hashSecret(token),
        organizationId: (organizationId && idSchema.safeParse(organizationId).data) ?? '',
      })
    : {};
  if (!session)
    throw new ApiError('unauthenticated', 'Authorization header has no valid session token');

  const now = context.clock.now();
  if (isSessionExpired(session, now)) {
    if (!route.allowsExpiredSession)
      throw new ApiError('session_expired', 'Session expired by inactivity');
  } else if (isSessionTouchDue(session, now)) {
    await touchSessions(context.database, [session.id], now);
  }

  const userContext = {
    userId: session.userId,
    sessionId: session.id,
    isSessionExpired: isSessionExpired(session, now),
    ...context,
  };
  return route.auth === 'member'
    ? authorizeMember(userContext, membership, route.permissions)
    : userContext;
}

async function authorizeEquipment(
  context: ServerContext,
  request: FastifyRequest,
): Promise<EquipmentContext> {
  const apiKey = request.headers['x-api-key'];
  const integration =
    typeof apiKey === 'string' &&
    (await findIntegrationByKeyHash(context.database, hashSecret(apiKey)));
  if (!integration) throw new ApiError('unauthenticated', 'X-API-Key header has no valid key');
  const { id, organizationId, timeZone, modules, lastSeenAt } = integration;
  if (!modules.includes('integrations'))
    throw new ApiError('module_disabled', 'The integrations module is disabled');

  const equipmentContext = { ...context, organizationId, timeZone, integration };
  const now = context.clock.now();
  if (!lastSeenAt || now >= addMilliseconds(lastSeenAt, MINUTE_MS))
    await updateActiveIntegration(equipmentContext, id, { lastSeenAt: now });
  return equipmentContext;
}

/** The one authorization check. It resolves to the context that the route's handler receives. */
export async function authorizeRequest(
  context: ServerContext,
  request: FastifyRequest,
  route: RouteDefinition,
): Promise<ServerContext> {
  const countUnauthenticatedRequest = (): Promise<void> =>
    enforceRateLimit(context.rateLimiters.unauthenticatedRequests, request.ip);

  if (route.auth === 'public') {
    await countUnauthenticatedRequest();
    return context;
  }
  try {
    if (route.auth === 'apiKey') return await authorizeEquipment(context, request);
    return await authorizeSession(context, request, route);
  } catch (error) {
    if (error instanceof ApiError && error.code === 'unauthenticated')
      await countUnauthenticatedRequest();
    throw error;
  }
}
