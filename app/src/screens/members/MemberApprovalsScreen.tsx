import { APPROVAL_BATCH_LIMIT, type Member } from '@gatefold/contract';
import { useState, type ReactElement } from 'react';
import { ActionButton } from '@components/buttons';
import { ListCard, SectionHeading } from '@components/common';
import { OptionRow } from '@components/inputs';
import { ListLayout } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { useApproveMembers, useMembers } from '@services/members.service';
import { toggleItem } from '@utils/toggleItem';
import { describeAssignment, getMemberName } from './memberAppearance';
import { MemberAvatar } from './MemberAvatar';

/** Invited people are approved together. A request by join code needs a role first, so it opens its page. */
export function MemberApprovalsScreen(): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { navigate } = useAppNavigation();
  const requests = useMembers({ query: { status: 'pending', limit: APPROVAL_BATCH_LIMIT } });
  const approveMembers = useApproveMembers();
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const selectableIds =
    requests.data
      ?.filter(member => member.roleId && member.isManageable)
      .map(member => member.id) ?? [];
  const memberIds = selectableIds
    .filter(id => checkedIds.includes(id))
    .slice(0, APPROVAL_BATCH_LIMIT);
  const count = memberIds.length;

  function renderRequest(member: Member): ReactElement {
    const row = {
      leading: <MemberAvatar fullName={member.fullName} />,
      title: getMemberName(member, t),
      subtitle: `${describeAssignment(member, localization)}\n${member.email}`,
    };
    return selectableIds.includes(member.id) ? (
      <OptionRow
        {...row}
        role="checkbox"
        isSelected={memberIds.includes(member.id)}
        onPress={() => setCheckedIds(toggleItem(checkedIds, member.id))}
      />
    ) : (
      <ListCard {...row} onPress={() => navigate('MemberDetail', { memberId: member.id })} />
    );
  }

  return (
    <ListLayout
      title={t('members.approvals.title')}
      query={requests}
      renderItem={renderRequest}
      empty={{ icon: 'account-check-outline', message: t('members.approvals.empty') }}
      header={
        selectableIds.length > 0 && (
          <SectionHeading
            title={t('members.filters.pending')}
            action={
              count > 0
                ? { label: t('members.approvals.selectNone'), onPress: () => setCheckedIds([]) }
                : {
                    label: t('members.approvals.selectAll'),
                    onPress: () => setCheckedIds(selectableIds),
                  }
            }
          />
        )
      }
      footer={
        selectableIds.length > 0 && (
          <ActionButton
            icon="check-all"
            label={
              count > 0 ? t('members.approvals.approveSelected', { count }) : t('members.approve')
            }
            isDisabled={count === 0}
            successMessage={t('members.approvals.approved', { count })}
            onPress={() => approveMembers({ body: { memberIds } })}
          />
        )
      }
    />
  );
}
