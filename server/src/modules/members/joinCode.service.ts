import type { MemberContext } from '../../context';
import { recordAuditEvent } from '../audit/audit.service';
import type { ResponseBody } from '../serverModule';
import { buildJoinUrl } from './inviteCodes';
import { changeMembers } from './memberChanges';
import { findJoinCode, updateJoinCode } from './memberSettings.repository';

export async function getJoinCode(context: MemberContext): Promise<ResponseBody<'getJoinCode'>> {
  const code = await findJoinCode(context);
  return { code, url: code && buildJoinUrl(context, code) };
}

/** A null `code` disables joining without an invitation. */
export function setJoinCode(context: MemberContext, code: string | null): Promise<void> {
  return changeMembers(context, async context => {
    await updateJoinCode(context, code);
    await recordAuditEvent(context, {
      action: code ? 'members.join_code_rotated' : 'members.join_code_disabled',
    });
  });
}
