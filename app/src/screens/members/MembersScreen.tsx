import { MEMBER_STATUSES } from '@gatefold/contract';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '@apptypes/navigation';
import { ListCard, Notice } from '@components/common';
import { FilterOptionGroup, SelectSheet } from '@components/inputs';
import { ListLayout } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useDisclosure } from '@hooks/useDisclosure';
import { useLocalization } from '@hooks/useLocalization';
import { useMembership, usePermission } from '@hooks/useMembership';
import { useSearch } from '@hooks/useSearch';
import { useMemberCounts, useMembers } from '@services/members.service';
import { formatLimitedCount } from '@utils/text';
import { ImportSuggestion } from './import/ImportSuggestion';
import { describeAssignment, describeMemberStatus, getMemberName } from './memberAppearance';
import { MemberAvatar } from './MemberAvatar';
import { MemberToolsSheet } from './MemberToolsSheet';
import { useRoleOptions } from './useRoleOptions';

function MemberNotices(): ReactElement {
  const { t } = useLocalization();
  const { navigate } = useAppNavigation();
  const { data: counts } = useMemberCounts();

  return (
    <>
      {counts && counts.pending > 0 && (
        <Notice
          tone="gold"
          icon="account-clock-outline"
          message={t('members.approvals.waiting', { count: formatLimitedCount(counts.pending) })}
          action={{ label: t('members.review'), onPress: () => navigate('MemberApprovals') }}
        />
      )}
      <ImportSuggestion />
    </>
  );
}

export function MembersScreen({ route }: ScreenProps<'Members'>): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { navigate } = useAppNavigation();
  const { organization } = useMembership();
  const canInvite = usePermission('members:write');
  const [status, setStatus] = useState(route.params?.status);
  const [roleId, setRoleId] = useState(route.params?.roleId);
  const search = useSearch();
  const roleSheet = useDisclosure();
  const toolsSheet = useDisclosure();
  const roleOptions = useRoleOptions();
  const members = useMembers({ query: { status, roleId, search: search.term } });
  const { data: counts } = useMemberCounts(roleId ? { query: { roleId } } : {});
  const selectedRole = roleOptions.find(option => option.value === roleId);
  const statusOptions = [
    { value: undefined, label: t('members.filters.all') },
    ...MEMBER_STATUSES.map(value => ({
      value,
      label: t(`members.filters.${value}`),
      count: counts?.[value],
    })),
  ];

  return (
    <>
      <ListLayout
        title={t('home.modules.members')}
        subtitle={organization.name}
        query={members}
        isFiltered={Boolean(status ?? roleId)}
        search={search}
        headerActions={[
          canInvite && {
            icon: 'dots-horizontal',
            label: t('members.tools'),
            badgeCount: counts?.deletionRequests,
            onPress: toolsSheet.open,
          },
          { icon: 'filter-variant', label: t('members.filters.byRole'), onPress: roleSheet.open },
        ]}
        header={
          <>
            <FilterOptionGroup options={statusOptions} value={status} onChange={setStatus} />
            {selectedRole && (
              <Notice
                icon="filter-variant"
                message={t('members.filters.role', { name: selectedRole.label })}
                action={{ label: t('common.seeAll'), onPress: () => setRoleId(undefined) }}
              />
            )}
            {canInvite && <MemberNotices />}
          </>
        }
        empty={{ icon: 'account-group-outline', message: t('members.empty') }}
        createAction={
          canInvite && {
            label: t('members.invitation.title'),
            onPress: () => navigate('InviteMember'),
          }
        }
        renderItem={member => (
          <ListCard
            leading={<MemberAvatar fullName={member.fullName} />}
            title={getMemberName(member, t)}
            subtitle={describeAssignment(member, localization)}
            status={describeMemberStatus(member, t)}
            edgeTone={member.status === 'pending' ? 'gold' : undefined}
            onPress={() => navigate('MemberDetail', { memberId: member.id })}
          />
        )}
      />
      {roleSheet.isOpen && (
        <SelectSheet
          title={t('members.filters.byRole')}
          options={roleOptions}
          selectedValue={roleId}
          onSelect={option => setRoleId(option.value)}
          onClear={() => setRoleId(undefined)}
          onClose={roleSheet.close}
        />
      )}
      {toolsSheet.isOpen && (
        <MemberToolsSheet
          deletionRequestCount={counts?.deletionRequests ?? 0}
          onClose={toolsSheet.close}
        />
      )}
    </>
  );
}
