import type { DenylistEntry } from '@gatefold/contract';
import type { MemberContext } from '../../context';
import { isDuplicateKeyError } from '../../database/errors';
import { runInTransaction } from '../../database/transaction';
import { ApiError } from '../../http/ApiError';
import { recordAuditEvent } from '../audit/audit.service';
import { publishGateChange } from './accessEvents.service';
import { deleteDenylistEntry, insertDenylistEntry } from './denylist.repository';

export function addDenylistEntry(
  context: MemberContext,
  entry: DenylistEntry,
): Promise<DenylistEntry> {
  return runInTransaction(context, async context => {
    try {
      await insertDenylistEntry(context, entry);
    } catch (error) {
      if (!isDuplicateKeyError(error, 'denylist_entries_match_key')) throw error;
      throw new ApiError('denylist_entry_exists', 'value is already on the denylist', {
        path: 'value',
      });
    }
    await recordAuditEvent(context, { action: 'gate.denylist_entry_added', recordId: entry.id });
    publishGateChange(context);
    return entry;
  });
}

export function removeDenylistEntry(context: MemberContext, id: string): Promise<void> {
  return runInTransaction(context, async context => {
    if (!(await deleteDenylistEntry(context, id)))
      throw new ApiError('not_found', 'denylistEntry was not found');
    await recordAuditEvent(context, { action: 'gate.denylist_entry_removed', recordId: id });
    publishGateChange(context);
  });
}
