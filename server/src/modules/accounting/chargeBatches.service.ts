import {
  formatAmount,
  parseCents,
  serializeCents,
  splitByShare,
  sumIntegers,
  type ChargeAllocation,
  type ChargeBatchRecord,
} from '@gatefold/contract';
import * as z from 'zod';
import type { MemberContext, OrganizationScope } from '../../context';
import { insertRows } from '../../database/queries';
import { runInTransaction } from '../../database/transaction';
import { ApiError, requireFound } from '../../http/ApiError';
import { enqueueJob } from '../../jobs/enqueueJob';
import { defineOrganizationJob } from '../../jobs/organizationJobs';
import { publishChange } from '../../realtime/publish';
import { formatNameList } from '../../utils/formatNameList';
import { createId } from '../../utils/ids';
import { recordAuditEvent } from '../audit/audit.service';
import { notifyMembers } from '../notifications/notifications.service';
import type { RequestBody, ResponseBody } from '../serverModule';
import {
  findBatch,
  listChargeUnits,
  setBatchTimestamp,
  type ChargeUnit,
} from './chargeBatches.repository';
import { listBatchCharges, listLedgerReaders } from './ledger.repository';
import { postEntries, type PostingContext } from './posting.service';
import { lockLedger } from './summaries.repository';

function requireShares(units: readonly ChargeUnit[]): string[] {
  const labels = units.filter(unit => unit.ownershipShare === null).map(unit => unit.label);
  if (labels.length === 0) return units.flatMap(unit => unit.ownershipShare ?? []);
  const labelList = formatNameList(labels);
  throw new ApiError('split_share_missing', `ownershipShare is null for the units ${labelList}`, {
    params: { units: labelList },
  });
}

/** Archived units, and units whose part of a split rounds to zero, get no charge. */
export async function allocateCharge(
  scope: OrganizationScope,
  { method, amount, unitIds }: ChargeAllocation,
): Promise<ResponseBody<'previewChargeBatch'>> {
  const selectedUnits = await listChargeUnits(scope, unitIds);
  if (unitIds && selectedUnits.length < unitIds.length)
    throw new ApiError('not_found', 'A unit of unitIds was not found');
  const units = selectedUnits.filter(unit => unit.archivedAt === null);
  if (units.length === 0)
    throw new ApiError('no_units_to_charge', 'unitIds selects no unit that is not archived');

  const cents = parseCents(amount);
  const parts =
    method === 'share' ? splitByShare(cents, requireShares(units)) : units.map(() => cents);
  return {
    total: serializeCents(sumIntegers(parts)),
    items: units.flatMap(({ id, label, ownershipShare }, index) => {
      const part = parts[index];
      return part
        ? { unitId: id, unitLabel: label, ownershipShare, amount: serializeCents(part) }
        : [];
    }),
    nextCursor: null,
  };
}

/** A job, so that thousands of notifications are not inserted while the ledger is locked. */
export const batchNotificationJob = defineOrganizationJob({
  type: 'accounting.notify_batch',
  payloadSchema: z.object({ organizationId: z.string(), batchId: z.string() }),
  async run({ batchId }, context) {
    if (!(await setBatchTimestamp(context, batchId, 'notifiedAt'))) return;
    const { date, description } = requireFound(await findBatch(context, batchId), 'charge batch');
    const charges = await listBatchCharges(context, batchId);
    const links = await listLedgerReaders(
      context,
      charges.map(charge => charge.unitId),
      date,
    );
    await notifyMembers(
      context,
      { permission: 'accounting:read', memberIds: links.map(link => link.memberId) },
      { type: 'accounting.batch_posted', params: { description, chargeDate: date } },
    );
  },
});

/** Call it in a transaction. */
export async function postBatch(
  context: PostingContext,
  id: string,
  charge: Omit<RequestBody<'createChargeBatch'>, 'id'>,
  recurringChargeId: string | null = null,
): Promise<ChargeBatchRecord> {
  const { organizationId } = context;
  const { description, date, method, amount } = charge;
  const { total, items } = await allocateCharge(context, charge);
  const batch = {
    id,
    organizationId,
    description,
    date,
    method,
    amount,
    total,
    recurringChargeId,
    unitCount: items.length,
    reversedAt: null,
    createdAt: context.clock.now(),
  };
  await insertRows(context.database, 'chargeBatches', [batch]);
  await postEntries(context, {
    kind: 'charge',
    date,
    description,
    chargeBatchId: id,
    lines: items.map(item => ({ ...item, id: createId() })),
  });
  await enqueueJob(context, batchNotificationJob, { organizationId, batchId: id });
  publishChange(context, { permissions: ['accounting:read'] }, 'accounting');
  return batch;
}

function auditBatch(
  context: MemberContext,
  event: 'batch_posted' | 'batch_reversed',
  { id, description, total }: ChargeBatchRecord,
): Promise<void> {
  return recordAuditEvent(context, {
    action: `accounting.${event}`,
    recordId: id,
    params: { description, amount: formatAmount(total) },
  });
}

export function createBatch(
  context: MemberContext,
  id: string,
  body: RequestBody<'createChargeBatch'>,
): Promise<ChargeBatchRecord> {
  return runInTransaction(context, async context => {
    const batch = await postBatch(context, id, body);
    await auditBatch(context, 'batch_posted', batch);
    return batch;
  });
}

export function reverseBatch(
  context: MemberContext,
  id: string,
  reason: string,
): Promise<ChargeBatchRecord> {
  return runInTransaction(context, async context => {
    await lockLedger(context);
    const batch = requireFound(await findBatch(context, id), 'charge batch');
    if (!(await setBatchTimestamp(context, id, 'reversedAt')))
      throw new ApiError('already_reversed', `Charge batch ${id} is already reversed`);

    const charges = await listBatchCharges(context, id);
    if (charges.length > 0) {
      await postEntries(context, {
        kind: 'payment',
        date: batch.date,
        description: reason,
        lines: charges.map(charge => ({ ...charge, id: createId(), reversalOfId: charge.id })),
      });
    }
    await auditBatch(context, 'batch_reversed', batch);
    publishChange(context, { permissions: ['accounting:read'] }, 'accounting');
    return requireFound(await findBatch(context, id), 'charge batch');
  });
}
