import type { AuditAction, VendorRecord } from '@gatefold/contract';
import type { MemberContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { ApiError, requireFound } from '../../http/ApiError';
import { publishChange } from '../../realtime/publish';
import { recordAuditEvent } from '../audit/audit.service';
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
  changes: RequestBody<'updateVendor'>,
): Promise<VendorRecord> {
  return runWithLockedVendor(context, id, async (context, vendor) => {
    const { name = vendor.name } = changes;
    await updateVendorRow(context, id, { ...changes, name });
    await recordVendorChange(context, 'vendors.updated', { id, name });
    return getVendor(context, id);
  });
}

export function setVendorArchived(
  context: MemberContext,
  id: string,
  isArchived: boolean,
): Promise<VendorRecord> {
  return runWithLockedVendor(context, id, async context => {
    const vendor = await getVendor(context, id);
    if (isArchived === (vendor.archivedAt !== null)) return vendor;
    if (isArchived && vendor.activeTicketCount > 0) {
      throw new ApiError(
        'vendor_has_active_tickets',
        `activeTicketCount (${vendor.activeTicketCount}) must be 0 to archive the vendor`,
      );
    }
    const archivedAt = isArchived ? context.clock.now() : null;
    await updateVendorRow(context, id, { archivedAt });
    await recordVendorChange(context, isArchived ? 'vendors.archived' : 'vendors.restored', vendor);
    return { ...vendor, archivedAt };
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
