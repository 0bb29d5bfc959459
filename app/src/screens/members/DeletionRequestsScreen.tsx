import { DAY_MS, DELETION_PERIOD_DAYS, MINUTE_MS, type DeletionRequest } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { ActionButton } from '@components/buttons';
import { ListCard, Notice } from '@components/common';
import { ListLayout } from '@components/layouts';
import { useCurrentTime } from '@hooks/useCurrentTime';
import { useLocalization } from '@hooks/useLocalization';
import { useCompleteDeletion, useDeletionRequests } from '@services/members.service';
import { joinDetails } from '@utils/text';
import { getMemberName } from './memberAppearance';
import { MemberAvatar } from './MemberAvatar';

const URGENT_PERIOD_MS = 7 * DAY_MS;

function DeletionRequestCard({ request }: { request: DeletionRequest }): ReactElement {
  const { t, formatDate, getLocalDate } = useLocalization();
  const completeDeletion = useCompleteDeletion();
  const tone =
    Date.parse(request.dueAt) - useCurrentTime(MINUTE_MS) < URGENT_PERIOD_MS ? 'red' : 'gold';
  const name = getMemberName(request, t);

  return (
    <ListCard
      leading={<MemberAvatar fullName={request.fullName} />}
      title={name}
      subtitle={joinDetails(
        !request.memberId && t('common.formerMember'),
        t('members.deletions.requestedOn', { date: formatDate(getLocalDate(request.requestedAt)) }),
      )}
      status={{
        tone,
        label: t('members.deletions.dueOn', { date: formatDate(getLocalDate(request.dueAt)) }),
      }}
      edgeTone={tone}
    >
      <ActionButton
        variant="redText"
        icon="trash-can-outline"
        label={t('members.deletions.complete')}
        confirmation={{
          title: t('members.deletions.completeTitle', { name }),
          message: t('members.deletions.completeMessage'),
        }}
        successMessage={t('members.deletions.completed')}
        onPress={() => completeDeletion({ params: { id: request.id } })}
      />
    </ListCard>
  );
}

export function DeletionRequestsScreen(): ReactElement {
  const { t } = useLocalization();
  return (
    <ListLayout
      title={t('members.deletions.title')}
      query={useDeletionRequests()}
      header={<Notice message={t('members.deletions.hint', { count: DELETION_PERIOD_DAYS })} />}
      empty={{ icon: 'shield-check-outline', message: t('members.deletions.empty') }}
      renderItem={request => <DeletionRequestCard key={request.id} request={request} />}
    />
  );
}
