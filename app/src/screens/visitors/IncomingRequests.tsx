import { SECOND_MS, type AccessRequest } from '@gatefold/contract';
import type { ReactElement } from 'react';
import type { HomeSlotProps } from '@apptypes/appModule';
import { ActionButton } from '@components/buttons';
import { EqualColumns, ListCard, SectionHeading } from '@components/common';
import { useCurrentTime } from '@hooks/useCurrentTime';
import { useLocalization } from '@hooks/useLocalization';
import { useAnswerAccessRequest } from '@services/visitors.service';
import { joinDetails } from '@utils/text';

function IncomingRequestCard({ request }: { request: AccessRequest }): ReactElement {
  const { t, formatRelativeTime } = useLocalization();
  const nowMs = useCurrentTime(SECOND_MS);
  const answerRequest = useAnswerAccessRequest();
  const params = { id: request.id };

  return (
    <ListCard
      icon="account-question-outline"
      tone="gold"
      title={t('visitors.askingForYou', { name: request.visitorName })}
      subtitle={joinDetails(
        request.unitLabel,
        request.plate,
        formatRelativeTime(request.createdAt, nowMs),
      )}
    >
      <EqualColumns>
        <ActionButton
          variant="outline"
          label={t('visitors.decline')}
          successMessage={t('visitors.answered')}
          onPress={() => answerRequest({ params, body: { status: 'declined' } })}
        />
        <ActionButton
          variant="navy"
          icon="check"
          label={t('visitors.letIn')}
          successMessage={t('visitors.answered')}
          onPress={() => answerRequest({ params, body: { status: 'approved' } })}
        />
      </EqualColumns>
    </ListCard>
  );
}

/** The visitors who wait at the gate for this member's answer. */
export function IncomingRequests({ summary }: Partial<HomeSlotProps>): ReactElement | null {
  const { t } = useLocalization();
  const requests = summary?.visitors?.accessRequests ?? [];
  if (requests.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('visitors.atTheGate')} />
      {requests.map(request => (
        <IncomingRequestCard key={request.id} request={request} />
      ))}
    </>
  );
}
