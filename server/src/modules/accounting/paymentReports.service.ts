import { formatAmount, type MessageParams, type PaymentReportRecord } from '@gatefold/contract';
import type { MemberContext, OrganizationContext } from '../../context';
import { insertRows } from '../../database/queries';
import { runInTransaction } from '../../database/transaction';
import { ApiError, requireFound } from '../../http/ApiError';
import { getLocalDate } from '../../utils/calendar';
import { createId } from '../../utils/ids';
import { recordAuditEvent } from '../audit/audit.service';
import { requireMemberUnit } from '../members/requireMemberUnit';
import { notifyMembers } from '../notifications/notifications.service';
import { deleteRecordNotifications } from '../notifications/recordNotifications.repository';
import { attachPhotos, deleteEntryPhotos } from '../photos/photos.service';
import type { RequestBody } from '../serverModule';
import { clearEntryReferences } from './ledger.repository';
import { createEntry } from './ledger.service';
import {
  deleteReportRows,
  findReport,
  lockReports,
  updateReport,
  type PaymentReportRow,
} from './paymentReports.repository';
import { publishAccountingChange } from './posting.service';

export async function getReport(context: MemberContext, id: string): Promise<PaymentReportRecord> {
  return requireFound(await findReport(context, id), 'payment report');
}

function buildMessageParams({
  unitLabel,
  amount,
  confirmedAmount,
}: PaymentReportRecord): MessageParams {
  return { unit: unitLabel ?? '', amount: formatAmount(confirmedAmount ?? amount) };
}

export function createReport(
  context: MemberContext,
  id: string,
  { photoIds = [], ...body }: RequestBody<'createPaymentReport'>,
): Promise<PaymentReportRecord> {
  return runInTransaction(context, async context => {
    const { database, organizationId, member, clock } = context;
    await requireMemberUnit(context, body.unitId);
    const today = getLocalDate(clock.now(), context.timeZone);
    if (body.date > today) {
      throw new ApiError(
        'payment_date_in_future',
        `date (${body.date}) must not be later than today (${today})`,
        { path: 'date' },
      );
    }

    await insertRows(database, 'paymentReports', [
      {
        ...body,
        id,
        organizationId,
        reporterId: member.id,
        status: 'pending',
        createdAt: clock.now(),
      },
    ]);
    await attachPhotos(context, photoIds, { module: 'accounting', recordId: id });
    const report = await getReport(context, id);
    await notifyMembers(
      context,
      { permission: 'accounting:write', exceptMemberId: member.id },
      { type: 'accounting.payment_reported', recordId: id, params: buildMessageParams(report) },
    );
    publishAccountingChange(context, [member.id]);
    return report;
  });
}

async function lockPendingReport(
  context: MemberContext,
  filter: { id: string; reporterId?: string },
): Promise<PaymentReportRow> {
  const report = requireFound((await lockReports(context, filter))[0], 'payment report');
  if (report.status !== 'pending')
    throw new ApiError('payment_report_reviewed', `status (${report.status}) must be pending`);
  return report;
}

export function reviewReport(
  context: MemberContext,
  id: string,
  review: RequestBody<'reviewPaymentReport'>,
): Promise<PaymentReportRecord> {
  return runInTransaction(context, async context => {
    const { unitId, amount, date, reference, reporterId } = await lockPendingReport(context, {
      id,
    });
    const changes = { status: review.status, reviewedAt: context.clock.now() };
    if (review.status === 'confirmed') {
      const payment = {
        unitId,
        reference,
        kind: 'payment' as const,
        amount: review.amount ?? amount,
        date: review.date ?? date,
        description: review.description,
      };
      const entry = await createEntry(context, createId(), payment, reporterId);
      await updateReport(context, id, { ...changes, ledgerEntryId: entry.id });
    } else {
      await updateReport(context, id, { ...changes, rejectionReason: review.reason });
    }

    const report = await getReport(context, id);
    const params = buildMessageParams(report);
    const event = `accounting.payment_${review.status}` as const;
    await notifyMembers(
      context,
      { permission: 'accounting:read', memberIds: [reporterId] },
      {
        type: event,
        recordId: id,
        params: { ...params, reason: report.rejectionReason ?? '' },
        subjectMemberId: reporterId,
      },
    );
    await recordAuditEvent(context, { action: event, recordId: id, params });
    publishAccountingChange(context, [reporterId]);
    return report;
  });
}

async function deleteReports(context: OrganizationContext, ids: string[]): Promise<void> {
  await deleteEntryPhotos(context, ids);
  await deleteRecordNotifications(context, ids);
  await deleteReportRows(context, ids);
}

export function withdrawReport(context: MemberContext, id: string): Promise<void> {
  return runInTransaction(context, async context => {
    await lockPendingReport(context, { id, reporterId: context.member.id });
    await deleteReports(context, [id]);
    publishAccountingChange(context, [context.member.id]);
  });
}

/** Confirmed payments stay in the ledger, without the reference text that the member typed. */
export async function eraseReports(context: OrganizationContext, memberId: string): Promise<void> {
  const reports = await lockReports(context, { reporterId: memberId });
  if (reports.length === 0) return;
  await clearEntryReferences(
    context,
    reports.flatMap(report => report.ledgerEntryId ?? []),
  );
  await deleteReports(
    context,
    reports.map(report => report.id),
  );
  publishAccountingChange(context);
}
