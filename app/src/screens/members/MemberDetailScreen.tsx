import type { Member } from '@gatefold/contract';
import type { ReactElement, ReactNode } from 'react';
import type { ScreenProps } from '@apptypes/navigation';
import { ActionButton, Button } from '@components/buttons';
import { FactList, Notice, SummaryPanel } from '@components/common';
import { DetailLayout } from '@components/layouts';
import { useAction } from '@hooks/useAction';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { useMember, useUpdateMember } from '@services/members.service';
import { useRuntime } from '@services/RuntimeContext';
import { formatPhone } from '@utils/formatPhone';
import { CodeDisplay } from './CodeSharing';
import { InvitationActions, MemberStatusActions } from './MemberActions';
import {
  describeMemberStatus,
  getMemberName,
  getRoleName,
  isInvitationExpired,
} from './memberAppearance';
import { MemberUnitList } from './MemberUnitList';

function MemberSummary({ member }: { member: Member }): ReactElement {
  const localization = useLocalization();
  const { t, formatDate, formatDateTime, getLocalDate } = localization;
  const { inviteCode, inviteUrl, inviteExpiresAt, joinNote } = member;
  const isExpired = isInvitationExpired(member);

  return (
    <>
      <SummaryPanel
        label={getRoleName(member, localization)}
        title={getMemberName(member, t)}
        status={describeMemberStatus(member, t)}
      >
        {inviteCode && inviteUrl && !isExpired ? (
          <CodeDisplay code={inviteCode} url={inviteUrl} />
        ) : null}
      </SummaryPanel>
      {joinNote ? <Notice icon="message-text-outline" message={joinNote} /> : null}
      <FactList
        facts={[
          { label: t('identity.email'), value: member.email },
          { label: t('members.phone'), value: formatPhone(member.phone) },
          {
            label: t('members.locations.title'),
            value: member.locations.map(location => location.name).join(', '),
          },
          { label: t('members.addedOn'), value: formatDate(getLocalDate(member.createdAt)) },
          {
            label: t(isExpired ? 'members.invitation.expiredAt' : 'members.invitation.validUntil'),
            value: inviteExpiresAt && formatDateTime(inviteExpiresAt),
          },
        ]}
      />
    </>
  );
}

export function MemberDetailScreen({ route }: ScreenProps<'MemberDetail'>): ReactElement {
  const { t } = useLocalization();
  const { navigate } = useAppNavigation();
  const { sharing } = useRuntime().device;
  const params = { id: route.params.memberId };
  const query = useMember({ params });
  const updateMember = useUpdateMember();
  const { phone, isManageable } = query.data ?? {};
  const dialAction = useAction(() => phone && sharing.dialNumber(phone));
  const openForm = (): void => navigate('MemberEdit', route.params);

  function renderMainAction(member: Member): ReactNode {
    if (!member.isManageable) return null;
    if (member.status === 'invited') return <InvitationActions member={member} />;
    if (member.status === 'active')
      return <Button icon="pencil-outline" label={t('common.edit')} onPress={openForm} />;
    if (!member.roleId)
      return <Button label={t('members.chooseRoleAndApprove')} onPress={openForm} />;
    const isPending = member.status === 'pending';
    return (
      <ActionButton
        icon="check"
        label={t(isPending ? 'members.approve' : 'members.reactivate')}
        successMessage={t('members.activated', { name: getMemberName(member, t) })}
        onPress={() => updateMember({ params, body: { status: 'active' } })}
      />
    );
  }

  return (
    <DetailLayout
      title={t('members.detailTitle')}
      query={query}
      headerActions={[
        Boolean(phone) && {
          icon: 'phone-outline',
          label: t('common.call'),
          onPress: dialAction.run,
        },
        isManageable &&
          query.data?.status !== 'active' && {
            icon: 'pencil-outline',
            label: t('common.edit'),
            onPress: openForm,
          },
      ]}
      renderFooter={renderMainAction}
    >
      {member => (
        <>
          <MemberSummary member={member} />
          <MemberUnitList member={member} />
          {member.isManageable && <MemberStatusActions member={member} />}
        </>
      )}
    </DetailLayout>
  );
}
