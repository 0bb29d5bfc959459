import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { ActionButton } from '@components/buttons';
import { useLocalization } from '@hooks/useLocalization';
import { canSendEntry } from '@services/outbox/createOutbox';
import { useRuntime } from '@services/RuntimeContext';
import type { OutboxQueue } from '@store/outbox.slice';
import { useAppSelector } from '@store/useAppSelector';
import { joinDetails } from '@utils/text';
import { ListCard } from './ListCard';
import { Notice } from './Notice';
import { SectionHeading } from './SectionHeading';
import { EqualColumns } from './Stack';

/** The number of entries of `queue` that wait to be sent, and those that the server rejected. */
export function OutboxStatus({ queue }: { queue: OutboxQueue }): ReactElement {
  const { t, describeErrorCode, formatDateTime } = useLocalization();
  const { outbox } = useRuntime();
  const entries = useAppSelector(
    state => state.outbox.filter(entry => entry.queue === queue && canSendEntry(state, entry)),
    shallowEqual,
  );
  const waitingCount = entries.filter(entry => !entry.rejection).length;

  return (
    <>
      {waitingCount > 0 && (
        <Notice
          icon="cloud-upload-outline"
          message={t('gate.outbox.waiting', { count: waitingCount })}
        />
      )}
      {entries.length > waitingCount && <SectionHeading title={t('gate.outbox.rejected')} />}
      {entries.map(
        ({ id, label, occurredAt, rejection }) =>
          rejection && (
            <ListCard
              key={id}
              icon="cloud-alert-outline"
              tone="red"
              edgeTone="red"
              title={joinDetails(label, formatDateTime(occurredAt))}
              subtitle={describeErrorCode(rejection)}
            >
              <EqualColumns>
                <ActionButton
                  variant="redText"
                  label={t('gate.outbox.dismiss')}
                  confirmation={{
                    title: t('gate.outbox.dismissTitle'),
                    message: t('gate.outbox.dismissMessage'),
                  }}
                  onPress={() => outbox.removeEntry(id)}
                />
                <ActionButton
                  variant="outline"
                  isCompact
                  label={t('common.retry')}
                  onPress={() => outbox.retryEntry(id)}
                />
              </EqualColumns>
            </ListCard>
          ),
      )}
    </>
  );
}
