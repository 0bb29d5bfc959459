import type { AccessOutcome } from '@gatefold/contract';
import { useLocalization } from '@hooks/useLocalization';
import type { AccessEventBody } from '@services/gate/localEvents';
import { useRuntime } from '@services/RuntimeContext';
import { showToast } from '@utils/showToast';
import { joinDetails } from '@utils/text';

/** Returns a function that records the guard's decision and confirms its outcome in a toast. */
export function useRecordEvent(): (
  body: AccessEventBody,
  visitorName: string,
) => Promise<AccessOutcome> {
  const { t } = useLocalization();
  const { gate } = useRuntime();
  return async (body, name) => {
    const outcome = await gate.recordEvent(body, name);
    if (!outcome.reason) showToast(t(`gate.logged.${body.direction}`, { name }));
    else if (body.decision === 'deny') showToast(t('gate.logged.denial', { name }));
    else
      showToast(
        joinDetails(t('gate.logged.denial', { name }), t(`gate.reasons.${outcome.reason}`)),
        'error',
      );
    return outcome;
  };
}
