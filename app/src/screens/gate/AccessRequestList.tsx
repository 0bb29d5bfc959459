import { ACCESS_REQUEST_TIMEOUT_MS, SECOND_MS, type OpenAccessRequest } from '@gatefold/contract';
import { useEffect, type ReactElement } from 'react';
import { ActionButton, Button } from '@components/buttons';
import { EqualColumns, ListCard, SectionHeading } from '@components/common';
import { useDisclosure } from '@hooks/useDisclosure';
import { useLocalization } from '@hooks/useLocalization';
import { useAccessRequests, useQueuedEvents } from '@services/gate.service';
import { useRuntime } from '@services/RuntimeContext';
import type { Tone } from '@theme/colors';
import { joinDetails } from '@utils/text';
import { DenylistWarning, useDenylistNote } from './DenylistWarning';
import { ManualEntrySheet } from './ManualEntrySheet';
import { useRecordEvent } from './useRecordEvent';
import { useServerTime } from './useServerTime';

const TIMEOUT_POLL_INTERVAL_MS = 2000;

const STATUS_TONES: Record<OpenAccessRequest['status'], Tone> = {
  pending: 'navy',
  unanswered: 'gold',
  approved: 'green',
  declined: 'red',
};

function AccessRequestCard({
  request,
  refetch,
}: {
  request: OpenAccessRequest;
  refetch(): unknown;
}): ReactElement {
  const { t, formatDuration } = useLocalization();
  const { sharing } = useRuntime().device;
  const recordEvent = useRecordEvent();
  const manualEntrySheet = useDisclosure();
  const denylistNote = useDenylistNote(request);
  const { id: accessRequestId, visitorName, unitId, unitLabel, plate, answeredByName } = request;
  const elapsedMs = useServerTime(SECOND_MS) - Date.parse(request.createdAt);
  const isOverdue = request.status === 'pending' && elapsedMs >= ACCESS_REQUEST_TIMEOUT_MS;
  const status = isOverdue ? 'unanswered' : request.status;
  const tone = STATUS_TONES[status];
  const recordDecision = (decision: 'allow' | 'deny', note?: string): Promise<unknown> =>
    recordEvent(
      { direction: 'in', decision, accessRequestId, visitorName, unitId, plate, note },
      visitorName,
    );

  // No event marks the timeout, after which the server adds the hosts' phone numbers.
  useEffect(() => {
    const timer = isOverdue ? setInterval(() => refetch(), TIMEOUT_POLL_INTERVAL_MS) : undefined;
    return () => clearInterval(timer);
  }, [isOverdue, refetch]);

  return (
    <ListCard
      icon="account-question-outline"
      tone={tone}
      edgeTone={tone}
      title={visitorName}
      subtitle={joinDetails(unitLabel, plate, answeredByName ?? formatDuration(elapsedMs))}
      status={{ label: t(`gate.requestStatuses.${status}`), tone }}
    >
      <DenylistWarning note={denylistNote} />
      {request.contacts.map(({ fullName, phone }, index) => (
        <ActionButton
          key={index}
          variant="navy"
          isCompact
          icon="phone"
          label={t('gate.callHost', { name: fullName })}
          onPress={() => sharing.dialNumber(phone)}
        />
      ))}
      <EqualColumns>
        <ActionButton
          variant="outline"
          isCompact
          label={t('gate.deny')}
          onPress={() => recordDecision('deny')}
        />
        {status === 'approved' && (
          <ActionButton
            isCompact
            label={t('gate.allowEntry')}
            onPress={denylistNote === null ? () => recordDecision('allow') : manualEntrySheet.open}
          />
        )}
        {status === 'unanswered' && (
          <Button
            variant="outline"
            isCompact
            label={t('gate.override')}
            onPress={manualEntrySheet.open}
          />
        )}
      </EqualColumns>
      {manualEntrySheet.isOpen && (
        <ManualEntrySheet
          title={t('gate.override')}
          visitorName={visitorName}
          onSubmit={({ note }) => recordDecision('allow', note)}
          onClose={manualEntrySheet.close}
        />
      )}
    </ListCard>
  );
}

/** The visitors whose hosts were asked. The guard attends to others meanwhile. */
export function AccessRequestList(): ReactElement | null {
  const { t } = useLocalization();
  const { data = [], refetch } = useAccessRequests();
  const queuedEvents = useQueuedEvents();
  const requests = data.filter(({ id }) =>
    queuedEvents.every(event => event.accessRequestId !== id),
  );
  if (requests.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('visitors.atTheGate')} />
      {requests.map(request => (
        <AccessRequestCard key={request.id} request={request} refetch={refetch} />
      ))}
    </>
  );
}
