import {
  hasPermission,
  type Page,
  type PaymentReportRecord,
  type PaymentReportStatus,
} from '@gatefold/contract';
import type { Updateable } from 'kysely';
import type { MemberContext, OrganizationScope } from '../../context';
import { paginate } from '../../database/paginate';
import { countRowsUpToLimit } from '../../database/queries';
import type { Tables } from '../../database/tables';
import { includePhotoIds } from '../photos/photos.service';
import type { RequestQuery } from '../serverModule';

export type PaymentReportRow = Tables['paymentReports'];

function selectReports(
  { database, organizationId }: OrganizationScope,
  status?: PaymentReportStatus,
) {
  const query = database
    .selectFrom('paymentReports as reports')
    .where('reports.organizationId', '=', organizationId);
  return status ? query.where('reports.status', '=', status) : query;
}

/** A receipt shows bank details, so only its reporter and `accounting:write` read a report. */
function selectReadableReports(context: MemberContext, status?: PaymentReportStatus) {
  const query = selectReports(context, status)
    .leftJoin('units', 'units.id', 'reports.unitId')
    .leftJoin('members', 'members.id', 'reports.reporterId')
    .leftJoin('ledgerEntries', 'ledgerEntries.id', 'reports.ledgerEntryId')
    .selectAll('reports')
    .select([
      'units.label as unitLabel',
      'members.fullName as reporterName',
      'ledgerEntries.amount as confirmedAmount',
    ]);
  return hasPermission(context.member, 'accounting:write')
    ? query
    : query.where('reports.reporterId', '=', context.member.id);
}

export async function listReports(
  context: MemberContext,
  { status, unitId, ...pageQuery }: RequestQuery<'listPaymentReports'>,
): Promise<Page<PaymentReportRecord>> {
  let query = selectReadableReports(context, status);
  if (unitId) query = query.where('reports.unitId', '=', unitId);
  const page = await paginate(query, pageQuery, 'desc', {
    'reports.createdAt': 'instant',
    'reports.id': 'id',
  });
  return { ...page, items: await includePhotoIds(context, page.items) };
}

export async function findReport(
  context: MemberContext,
  id: string,
): Promise<PaymentReportRecord | undefined> {
  const reports = await selectReadableReports(context).where('reports.id', '=', id).execute();
  return (await includePhotoIds(context, reports))[0];
}

export function countPendingReports(scope: OrganizationScope): Promise<number> {
  return countRowsUpToLimit(scope.database, selectReports(scope, 'pending'));
}

export function lockReports(
  scope: OrganizationScope,
  filter: Partial<Pick<PaymentReportRow, 'id' | 'reporterId'>>,
): Promise<PaymentReportRow[]> {
  return selectReports(scope)
    .selectAll()
    .where(expression => expression.and(filter))
    .forUpdate()
    .execute();
}

export async function updateReport(
  { database, organizationId }: OrganizationScope,
  id: string,
  changes: Updateable<PaymentReportRow>,
): Promise<void> {
  await database
    .updateTable('paymentReports')
    .set(changes)
    .where('organizationId', '=', organizationId)
    .where('id', '=', id)
    .execute();
}

export async function deleteReportRows(
  { database, organizationId }: OrganizationScope,
  ids: readonly string[],
): Promise<void> {
  await database
    .deleteFrom('paymentReports')
    .where('organizationId', '=', organizationId)
    .where('id', 'in', ids)
    .execute();
}
