import type { MessageThread } from '@gatefold/contract';
import type { Translate } from '@i18n/types';
import { joinDetails } from '@utils/text';

/** The other side of `thread`. */
export function describeCorrespondent(thread: MessageThread, t: Translate): string {
  if (thread.side === 'member') return t('messages.administration');
  return joinDetails(thread.memberName ?? t('common.formerMember'), thread.unitLabel);
}
