import { formatCode, type MemberRecord } from '@gatefold/contract';
import type { MemberContext } from '../../context';
import { iteratePages } from '../../database/paginate';
import { createCsvResponse } from '../../http/csv';
import { formatLocalDateTime } from '../../utils/calendar';
import type { FileResponse } from '../serverModule';
import { listMembers } from './directory.service';

/** The valid codes that no mail delivers, as far as the caller may see them. */
export function exportInviteCodes(context: MemberContext): FileResponse {
  const now = context.clock.now();
  return createCsvResponse<MemberRecord>(
    'invite-codes.csv',
    [
      { header: 'unit', getValue: member => member.units.map(unit => unit.label).join(', ') },
      { header: 'name', getValue: member => member.fullName },
      { header: 'phone', getValue: member => member.phone },
      { header: 'code', getValue: member => formatCode(member.inviteCode ?? '') },
      { header: 'link', getValue: member => member.inviteUrl },
      {
        header: 'expires',
        getValue: member => formatLocalDateTime(member.inviteExpiresAt ?? now, context.timeZone),
      },
    ],
    iteratePages(async pageQuery => {
      const page = await listMembers(context, { ...pageQuery, status: 'invited', hasEmail: false });
      return {
        ...page,
        items: page.items.filter(
          ({ inviteCode, inviteExpiresAt }) =>
            inviteCode && inviteExpiresAt && inviteExpiresAt >= now,
        ),
      };
    }),
  );
}
