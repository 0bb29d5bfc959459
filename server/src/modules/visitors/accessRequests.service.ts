import type { AccessRequestRecord, PageQuery } from '@gatefold/contract';
import type { MemberContext, OrganizationContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { ApiError, requireFound } from '../../http/ApiError';
import { publishChange } from '../../realtime/publish';
import { notifyMembers } from '../notifications/notifications.service';
import { listRecipients, type Audience } from '../notifications/recipients.repository';
import type { RequestBody, ResponseBody } from '../serverModule';
import {
  findAccessRequest,
  insertAccessRequest,
  listOccupantContacts,
  listOpenAccessRequests,
  updateOpenAccessRequest,
} from './accessRequests.repository';

/** The members who answer the gate for a unit. */
export function getHostAudience(unitId: string): Audience {
  return { permission: 'visitors:write', units: { ids: [unitId], members: 'occupants' } };
}

/** Updates the open screens of the hosts and the guards, and resolves to the stored request. */
async function publishRequestChange(
  context: OrganizationContext,
  id: string,
): Promise<AccessRequestRecord> {
  const request = requireFound(await findAccessRequest(context, id), 'accessRequest');
  const hosts = await listRecipients(context, getHostAudience(request.unitId));
  publishChange(
    context,
    { memberIds: hosts.map(host => host.memberId), permissions: ['gate:write'] },
    'gate',
  );
  return request;
}

export function createAccessRequest(
  context: MemberContext,
  id: string,
  body: RequestBody<'createAccessRequest'>,
): Promise<AccessRequestRecord> {
  return runInTransaction(context, async context => {
    await insertAccessRequest(context, {
      ...body,
      id,
      guardMemberId: context.member.id,
      status: 'pending',
      isOpen: true,
      createdAt: context.clock.now(),
    });
    const hosts = await notifyMembers(context, getHostAudience(body.unitId), {
      type: 'visitors.access_requested',
      recordId: id,
      params: { name: body.visitorName },
    });
    if (hosts.length === 0)
      throw new ApiError(
        'unit_has_no_host',
        `unitId (${body.unitId}) has no occupant with visitors:write`,
        { path: 'unitId' },
      );
    return publishRequestChange(context, id);
  });
}

/** The first answer stands. */
export function answerAccessRequest(
  context: MemberContext,
  id: string,
  status: 'approved' | 'declined',
): Promise<AccessRequestRecord> {
  return runInTransaction(context, async context => {
    const { guardMemberId } = requireFound(
      await findAccessRequest(context, id, context.member.id),
      'accessRequest',
    );
    const isFirstAnswer = await updateOpenAccessRequest(
      context,
      { id, status: 'pending' },
      { status, answeredByMemberId: context.member.id },
    );
    const request = await publishRequestChange(context, id);
    if (request.status !== status)
      throw new ApiError('access_request_closed', 'The request is already answered or closed');
    if (isFirstAnswer) {
      await notifyMembers(
        context,
        { permission: 'gate:write', memberIds: [guardMemberId] },
        {
          type: `gate.request_${status}`,
          recordId: id,
          params: { name: request.visitorName, unit: request.unitLabel },
        },
      );
    }
    return request;
  });
}

/** Call it in the transaction of the guard's decision. `wasOpen` is false if another decision came first. */
export async function closeAccessRequest(
  context: OrganizationContext,
  id: string,
): Promise<AccessRequestRecord & { wasOpen: boolean }> {
  const wasOpen = await updateOpenAccessRequest(context, { id }, { isOpen: false });
  return { ...(await publishRequestChange(context, id)), wasOpen };
}

/** A guard sees the hosts' phone numbers only while a request to them is unanswered. */
export async function listAccessRequests(
  context: MemberContext,
  pageQuery: PageQuery,
): Promise<ResponseBody<'listAccessRequests'>> {
  const { items, nextCursor } = await listOpenAccessRequests(context, pageQuery);
  const contacts = await listOccupantContacts(
    context,
    items.filter(request => request.status === 'unanswered').map(request => request.unitId),
  );
  return {
    nextCursor,
    items: items.map(request => ({
      ...request,
      contacts: contacts.filter(
        ({ unitId }) => request.status === 'unanswered' && unitId === request.unitId,
      ),
    })),
  };
}
