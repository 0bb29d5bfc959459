import {
  formatAmount,
  getSignedAmount,
  hasPermission,
  parseCents,
  serializeCents,
  type LedgerEntryRecord,
  type PageQuery,
} from '@gatefold/contract';
import type { MemberContext } from '../../context';
import { iteratePages } from '../../database/paginate';
import { runInTransaction } from '../../database/transaction';
import { ApiError, requireFound } from '../../http/ApiError';
import { createCsvResponse, type CsvColumn } from '../../http/csv';
import { recordAuditEvent } from '../audit/audit.service';
import { requireMemberUnit } from '../members/requireMemberUnit';
import { notifyMembers } from '../notifications/notifications.service';
import { findUnit } from '../organization/units.repository';
import type { FileResponse, RequestBody, RequestQuery, ResponseBody } from '../serverModule';
import {
  findEntry,
  listExportedEntries,
  listLedgerReaders,
  listUnitEntries,
  sumEntriesAfter,
  sumEntriesBefore,
  type ExportedEntry,
} from './ledger.repository';
import { postEntries, publishAccountingChange } from './posting.service';
import { listBalancesOfUnits, lockLedger } from './summaries.repository';

const EXPORT_COLUMNS: CsvColumn<ExportedEntry>[] = [
  { header: 'date', getValue: entry => entry.date },
  { header: 'unit', getValue: entry => entry.unitLabel },
  // A spreadsheet that sums by kind must not count a charge's reversal as collected.
  { header: 'kind', getValue: entry => (entry.reversalOfId ? 'reversal' : entry.kind) },
  { header: 'description', getValue: entry => entry.description },
  { header: 'amount', getValue: getSignedAmount, isNumeric: true },
];

/** Notifies the members who may read the new entry `id`, and resolves to it. */
async function publishEntry(
  context: MemberContext,
  id: string,
  exceptMemberId = context.member.id,
): Promise<LedgerEntryRecord> {
  const entry = requireFound(await findEntry(context, id), 'ledger entry');
  const links = await listLedgerReaders(context, [entry.unitId], entry.date);
  const memberIds = links.map(link => link.memberId);
  await notifyMembers(
    context,
    { permission: 'accounting:read', memberIds, exceptMemberId },
    {
      type: entry.reversalOfId ? 'accounting.entry_reversed' : `accounting.${entry.kind}_posted`,
      recordId: entry.unitId,
      params: {
        unit: entry.unitLabel,
        amount: formatAmount(entry.amount),
        description: entry.description,
      },
    },
  );
  publishAccountingChange(context, memberIds);
  return entry;
}

/** `exceptMemberId` gets no notification. Default: the caller. */
export function createEntry(
  context: MemberContext,
  id: string,
  { unitId, amount, ...posting }: RequestBody<'createLedgerEntry'>,
  exceptMemberId?: string,
): Promise<LedgerEntryRecord> {
  return runInTransaction(context, async context => {
    requireFound(await findUnit(context, unitId), `unitId (${unitId})`);
    await postEntries(context, { ...posting, lines: [{ id, unitId, amount }] });
    return publishEntry(context, id, exceptMemberId);
  });
}

/** The reversal takes the entry's date, so both fall in the same month, export and opening balance. */
export function reverseEntry(
  context: MemberContext,
  entryId: string,
  { id, reason }: { id: string; reason: string },
): Promise<LedgerEntryRecord> {
  return runInTransaction(context, async context => {
    await lockLedger(context);
    const entry = requireFound(await findEntry(context, entryId), 'ledger entry');
    if (entry.reversedById)
      throw new ApiError(
        'already_reversed',
        `Entry ${entryId} has the reversal ${entry.reversedById}`,
      );
    if (entry.reversalOfId)
      throw new ApiError('reversal_not_reversible', `Entry ${entryId} is a reversal`);

    await postEntries(context, {
      kind: entry.kind === 'charge' ? 'payment' : 'charge',
      date: entry.date,
      description: reason,
      lines: [{ id, unitId: entry.unitId, amount: entry.amount, reversalOfId: entryId }],
    });
    await recordAuditEvent(context, {
      action: 'accounting.entry_reversed',
      recordId: entryId,
      params: {
        number: entry.entryNumber,
        unit: entry.unitLabel,
        amount: formatAmount(entry.amount),
      },
    });
    return publishEntry(context, id);
  });
}

/** The first date that the caller may read in the unit's ledger, or null for no limit. */
async function getOpeningDate(context: MemberContext, unitId: string): Promise<string | null> {
  if (hasPermission(context.member, 'accounting:write')) return null;
  return (await requireMemberUnit(context, unitId)).startDate;
}

export async function getUnitLedger(
  context: MemberContext,
  unitId: string,
  pageQuery: PageQuery,
): Promise<ResponseBody<'getUnitLedger'>> {
  const openingDate = await getOpeningDate(context, unitId);
  const unit = requireFound(await findUnit(context, unitId), 'unit');
  const [snapshot = { unitId, balance: '0.00', lastEntryNumber: 0 }] = await listBalancesOfUnits(
    context,
    [unitId],
  );
  const { items, nextCursor } = await listUnitEntries(context, snapshot, pageQuery);
  const openingCents = openingDate ? await sumEntriesBefore(context, snapshot, openingDate) : null;

  let runningCents = parseCents(snapshot.balance);
  if (pageQuery.cursor && items[0])
    runningCents -= await sumEntriesAfter(context, snapshot, items[0]);
  return {
    unitLabel: unit.label,
    balance: snapshot.balance,
    openingBalance: openingCents === null ? null : serializeCents(openingCents),
    openingDate,
    nextCursor,
    items: items.map(entry => {
      const runningBalance = serializeCents(runningCents);
      runningCents -= parseCents(getSignedAmount(entry));
      return { ...entry, runningBalance };
    }),
  };
}

export async function exportLedger(
  context: MemberContext,
  filter: RequestQuery<'exportLedger'>,
): Promise<FileResponse> {
  if (filter.unitId)
    requireFound(await findUnit(context, filter.unitId), `unitId (${filter.unitId})`);
  return createCsvResponse(
    'ledger.csv',
    EXPORT_COLUMNS,
    iteratePages(pageQuery => listExportedEntries(context, filter, pageQuery)),
  );
}
