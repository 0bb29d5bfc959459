import { useRef, useState, type ReactElement } from 'react';
import { ConfirmationSheet } from '@components/modals';
import { useLocalization } from '@hooks/useLocalization';
import { RequestError } from '@services/api.errors';

type CancellationConsent = {
  sendRequest(request: (cancelsReservations: boolean) => Promise<unknown>): Promise<void>;
  renderSheet(resubmit: () => void): ReactElement | undefined;
};

/** When the server refuses a change because it cancels reservations, asks and then resubmits. */
export function useCancellationConsent(): CancellationConsent {
  const { t, describeError } = useLocalization();
  const [refusal, setRefusal] = useState<RequestError>();
  const hasConsent = useRef(false);

  return {
    async sendRequest(request) {
      const cancelsReservations = hasConsent.current;
      hasConsent.current = false;
      try {
        await request(cancelsReservations);
      } catch (error) {
        if (error instanceof RequestError && error.problem.code === 'area_has_reservations')
          setRefusal(error);
        throw error;
      }
    },
    renderSheet: resubmit =>
      refusal && (
        <ConfirmationSheet
          title={t('reservations.consentTitle')}
          message={describeError(refusal)}
          confirmLabel={t('reservations.consentConfirm')}
          onClose={() => setRefusal(undefined)}
          onConfirm={() => {
            hasConsent.current = true;
            resubmit();
          }}
        />
      ),
  };
}
