import { DELETION_PERIOD_DAYS, getDeletionDueTime } from '@gatefold/contract';
import type { ComponentProps, ReactElement } from 'react';
import { ActionButton } from '@components/buttons';
import { AppText, ListCard, Notice } from '@components/common';
import { ScreenLayout } from '@components/layouts';
import { useLocalization } from '@hooks/useLocalization';
import { useAccount } from '@hooks/useMembership';
import { useRequestDeletion, useWithdrawDeletionRequest } from '@services/profile.service';
import { useRuntime } from '@services/RuntimeContext';

const EXPLANATIONS = [
  { key: 'erased', icon: 'trash-can-outline', tone: 'red' },
  { key: 'kept', icon: 'archive-outline', tone: 'navy' },
  { key: 'timing', icon: 'calendar-clock', tone: 'gold' },
] as const;

/** Shows the due date while the user has a deletion request. */
export function DeletionNotice({
  action,
}: Pick<ComponentProps<typeof Notice>, 'action'>): ReactElement | null {
  const { t, formatDate, getLocalDate } = useLocalization();
  const { deletionRequestedAt } = useAccount().user;
  if (!deletionRequestedAt) return null;
  const dueAt = getDeletionDueTime(new Date(deletionRequestedAt)).toISOString();
  return (
    <Notice
      tone="gold"
      message={t('profile.deletion.pending', { date: formatDate(getLocalDate(dueAt)) })}
      action={action}
    />
  );
}

export function DataDeletionScreen(): ReactElement {
  const { t } = useLocalization();
  const { session } = useRuntime();
  const { deletionRequestedAt } = useAccount().user;
  const requestDeletion = useRequestDeletion();
  const withdrawRequest = useWithdrawDeletionRequest();

  return (
    <ScreenLayout
      title={t('profile.deletion.title')}
      footer={
        deletionRequestedAt ? (
          <ActionButton
            label={t('profile.deletion.withdraw')}
            successMessage={t('profile.deletion.withdrawn')}
            onPress={() => withdrawRequest({}).then(session.refreshProfile)}
          />
        ) : (
          <ActionButton
            variant="red"
            label={t('profile.deletion.request')}
            confirmation={{
              title: t('profile.deletion.requestTitle'),
              message: t('profile.deletion.requestMessage'),
            }}
            successMessage={t('profile.deletion.requested')}
            onPress={() => requestDeletion({}).then(session.refreshProfile)}
          />
        )
      }
    >
      <DeletionNotice />
      {EXPLANATIONS.map(({ key, icon, tone }) => (
        <ListCard key={key} icon={icon} tone={tone} title={t(`profile.deletion.${key}Title`)}>
          <AppText tone="secondary">
            {t(`profile.deletion.${key}Text`, { count: DELETION_PERIOD_DAYS })}
          </AppText>
        </ListCard>
      ))}
    </ScreenLayout>
  );
}
