import type { LocationRecord } from '@gatefold/contract';
import type { MemberContext, OrganizationScope } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { requireFound } from '../../http/ApiError';
import { publishChange, publishProfileChange } from '../../realtime/publish';
import { recordAuditEvent } from '../audit/audit.service';
import type { RequestBody } from '../serverModule';
import { resolveArchiveChange } from './archiving';
import { findLocation, insertLocation, updateLocationRow } from './locations.repository';

export async function requireLocation(
  scope: OrganizationScope,
  id: string,
): Promise<LocationRecord> {
  return requireFound(await findLocation(scope, id), `location (${id})`);
}

export function createLocation(
  context: MemberContext,
  id: string,
  body: RequestBody<'createLocation'>,
): Promise<LocationRecord> {
  return runInTransaction(context, async context => {
    await insertLocation(context, { ...body, id });
    await recordAuditEvent(context, {
      action: 'organization.location_created',
      recordId: id,
      params: { name: body.name },
    });
    publishChange(context, 'allMembers', 'organization', 'lookups');
    return { ...body, id, isArchived: false };
  });
}

export function updateLocation(
  context: MemberContext,
  id: string,
  { isArchived, ...fields }: RequestBody<'updateLocation'>,
): Promise<LocationRecord> {
  return runInTransaction(context, async context => {
    const { event, archivedAt } = resolveArchiveChange(isArchived, context.clock);
    await updateLocationRow(context, id, { ...fields, archivedAt });
    const location = await requireLocation(context, id);
    await recordAuditEvent(context, {
      action: `organization.location_${event}`,
      recordId: id,
      params: { name: location.name },
    });
    publishProfileChange(context, { organizationId: context.organizationId });
    return location;
  });
}
