import type { AuditAction, VendorRecord } from '@gatefold/contract';
import type { MemberContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { ApiError, requireFound } from '../../http/ApiError';
import { requirePermission } from '../../http/requirePermission';
import { publishChange } from '../../realtime/publish';
import { recordAuditEvent } from '../audit/audit.service';
import { resolveArchiveChange } from '../organization/archiving';
import type { RequestBody } from '../serverModule';
import {
  deleteVendorRow,
  findVendor,
  hasAssignmentHistory,
  insertVendor,
  lockVendor,
  updateVendorRow,
  type VendorRow,
} from './vendors.repository';

export async function getVendor(context: MemberContext, id: string): Promise<VendorRecord> {
  return requireFound(await findVendor(context, id), 'vendor');
}

export function runWithLockedVendor<Result>(
  context: MemberContext,
  id: string,
  action: (context: MemberContext, vendor: VendorRow) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(context, async context =>
    action(context, requireFound(await lockVendor(context, id), 'vendor')),
  );
}

export async function recordVendorChange(
  context: MemberContext,
  action: Extract<AuditAction, `vendors.${string}`>,
  { id, name }: Pick<VendorRow, 'id' | 'name'>,
  subjectMemberId?: string,
): Promise<void> {
  await recordAuditEvent(context, { action, recordId: id, subjectMemberId, params: { name } });
  publishChange(context, { permissions: ['vendors:read'] }, 'vendors');
  if (subjectMemberId) publishChange(context, { memberIds: [subjectMemberId] }, 'maintenance');
}

export function createVendor(
  context: MemberContext,
  id: string,
  body: RequestBody<'createVendor'>,
): Promise<VendorRecord> {
  return runInTransaction(context, async context => {
    await insertVendor(context, { ...body, id });
    await recordVendorChange(context, 'vendors.created', { ...body, id });
    return getVendor(context, id);
  });
}

export function updateVendor(
  context: MemberContext,
  id: string,
  { isArchived, ...fields }: RequestBody<'updateVendor'>,
): Promise<VendorRecord> {
  if (isArchived !== undefined) requirePermission(context, 'vendors:admin', 'isArchived');
  return runWithLockedVendor(context, id, async context => {
    const vendor = await getVendor(context, id);
    if (isArchived && vendor.activeTicketCount > 0) {
      throw new ApiError(
        'vendor_has_active_tickets',
        `activeTicketCount (${vendor.activeTicketCount}) must be 0 to archive the vendor`,
      );
    }
    const { event, archivedAt } = resolveArchiveChange(
      isArchived === vendor.isArchived ? undefined : isArchived,
      context.clock,
    );
    if (event === 'updated' && Object.keys(fields).length === 0) return vendor;
    await updateVendorRow(context, id, { ...fields, archivedAt });
    await recordVendorChange(context, `vendors.${event}`, { ...vendor, ...fields });
    return getVendor(context, id);
  });
}

export function deleteVendor(context: MemberContext, id: string): Promise<void> {
  return runWithLockedVendor(context, id, async (context, vendor) => {
    if (await hasAssignmentHistory(context, id)) {
      throw new ApiError(
        'vendor_has_history',
        'A vendor that was assigned a ticket can only be archived',
      );
    }
    await deleteVendorRow(context, id);
    await recordVendorChange(context, 'vendors.deleted', vendor);
  });
}
