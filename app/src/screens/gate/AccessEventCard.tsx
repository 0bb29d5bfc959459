import type { AccessEvent } from '@gatefold/contract';
import { useState, type ReactElement } from 'react';
import { ActionButton } from '@components/buttons';
import { FactList, ListCard, Notice } from '@components/common';
import { BottomSheet } from '@components/modals';
import { useLocalization } from '@hooks/useLocalization';
import { usePermission } from '@hooks/useMembership';
import { useReviewAccessEvent } from '@services/gate.service';
import type { LocalEvent } from '@services/gate/localEvents';
import { joinDetails } from '@utils/text';
import { describeEvent } from './eventAppearance';

function AccessEventSheet({
  event,
  onClose,
}: {
  event: AccessEvent;
  onClose(): void;
}): ReactElement {
  const localization = useLocalization();
  const { t, formatDateTime } = localization;
  const canReview = usePermission('gate:admin') && event.conflictStatus === 'open';
  const reviewEvent = useReviewAccessEvent();
  const formatMember = (id: string | null, name: string | null): string | null =>
    id && (name ?? t('common.formerMember'));

  return (
    <BottomSheet
      title={describeEvent(event, localization).title}
      onClose={onClose}
      footer={
        canReview && (
          <ActionButton
            icon="check"
            label={t('gate.markReviewed')}
            successMessage={t('gate.reviewed')}
            onPress={() => reviewEvent({ params: { id: event.id } }).then(onClose)}
          />
        )
      }
    >
      {event.conflictReason ? (
        <Notice
          tone="gold"
          icon="flag-outline"
          message={t('gate.conflictMessage', { reason: t(`gate.reasons.${event.conflictReason}`) })}
        />
      ) : null}
      <FactList
        facts={[
          { label: t(`gate.directions.${event.direction}`), value: formatDateTime(event.at) },
          {
            label: t('common.status'),
            value: joinDetails(
              t(`gate.results.${event.result}`),
              event.reason && t(`gate.reasons.${event.reason}`),
              event.conflictStatus === 'reviewed' && t('gate.reviewed'),
            ),
          },
          {
            label: t('visitors.type'),
            value: joinDetails(t(`gate.kinds.${event.kind}`), event.code),
          },
          {
            label: t('visitors.visiting'),
            value:
              event.visitorName &&
              joinDetails(formatMember(event.memberId, event.memberName), event.unitLabel),
          },
          { label: t('visitors.plate'), value: event.plate },
          {
            label: t('access.accessPoint'),
            value: joinDetails(event.accessPointName, event.integrationName),
          },
          { label: t('gate.guard'), value: formatMember(event.guardMemberId, event.guardName) },
          {
            label: t('gate.uploadedBy'),
            value: formatMember(event.uploaderMemberId, event.uploaderName),
          },
          { label: t('gate.reason'), value: event.note },
        ]}
      />
    </BottomSheet>
  );
}

export function AccessEventCard({
  event,
  hasDayHeading,
}: {
  event: AccessEvent;
  hasDayHeading?: boolean;
}): ReactElement {
  const localization = useLocalization();
  // The sheet keeps its own event, because a recycled list cell can receive another.
  const [openedEvent, setOpenedEvent] = useState<AccessEvent>();
  return (
    <>
      <ListCard
        {...describeEvent(event, localization, hasDayHeading)}
        {...(event.conflictStatus === 'open' && {
          edgeTone: 'gold',
          status: { label: localization.t('gate.flagged'), tone: 'gold' },
        })}
        onPress={() => setOpenedEvent(event)}
      />
      {openedEvent && (
        <AccessEventSheet event={openedEvent} onClose={() => setOpenedEvent(undefined)} />
      )}
    </>
  );
}

export function QueuedEventCard({ event }: { event: LocalEvent }): ReactElement {
  const localization = useLocalization();
  const row = describeEvent(event, localization);
  return <ListCard {...row} subtitle={joinDetails(row.subtitle, localization.t('gate.notSent'))} />;
}
