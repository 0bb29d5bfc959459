import { addMilliseconds, DAY_MS } from '@gatefold/contract';
import type { MemberContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { requireFound } from '../../http/ApiError';
import { recordAuditEvent } from '../audit/audit.service';
import { notifyMembers } from '../notifications/notifications.service';
import { findUnit } from '../organization/units.repository';
import type { RequestBody } from '../serverModule';
import { listUnitIdsToRemind, markUnitsReminded } from './arrears.repository';
import { listLedgerReaders } from './ledger.repository';
import { publishAccountingChange } from './posting.service';
import { lockLedger } from './summaries.repository';

/** A unit counts as reminded only if one of its members received the notification. */
export function sendPaymentReminders(
  context: MemberContext,
  filter: RequestBody<'sendPaymentReminders'>,
): Promise<{ unitCount: number }> {
  return runInTransaction(context, async context => {
    const { unitId } = filter;
    if (unitId) requireFound(await findUnit(context, unitId), `unitId (${unitId})`);
    await lockLedger(context);
    const now = context.clock.now();
    const links = await listLedgerReaders(
      context,
      await listUnitIdsToRemind(context, filter, addMilliseconds(now, -DAY_MS)),
    );
    const recipients = await notifyMembers(
      context,
      { permission: 'accounting:read', memberIds: links.map(link => link.memberId) },
      { type: 'accounting.payment_reminder', recordId: unitId },
    );
    const recipientIds = new Set(recipients.map(recipient => recipient.memberId));
    const unitIds = new Set(
      links.filter(link => recipientIds.has(link.memberId)).map(link => link.unitId),
    );

    if (unitIds.size > 0) {
      await markUnitsReminded(context, [...unitIds], now);
      await recordAuditEvent(context, {
        action: 'accounting.reminders_sent',
        params: { count: unitIds.size },
      });
      publishAccountingChange(context);
    }
    return { unitCount: unitIds.size };
  });
}
