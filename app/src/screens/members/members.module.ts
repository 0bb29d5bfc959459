import type { AppModule } from '@apptypes/appModule';
import { formatLimitedCount } from '@utils/text';
import { DeletionRequestsScreen } from './DeletionRequestsScreen';
import { MemberImportScreen } from './import/MemberImportScreen';
import { InviteCodesScreen } from './InviteCodesScreen';
import { JoinCodeScreen } from './JoinCodeScreen';
import { JoinOrganizationScreen } from './JoinOrganizationScreen';
import { MemberApprovalsScreen } from './MemberApprovalsScreen';
import { MemberDetailScreen } from './MemberDetailScreen';
import { InviteMemberScreen, MemberEditScreen } from './MemberFormScreens';
import type { MembersParams } from './members.params';
import { MembersScreen } from './MembersScreen';

export const membersModule: AppModule<MembersParams> = {
  key: 'members',
  mainScreen: 'Members',
  screens: {
    Members: { component: MembersScreen, path: 'members', access: ['members:read'] },
    InviteMember: {
      component: InviteMemberScreen,
      path: 'members/invite',
      access: ['members:write'],
    },
    MemberApprovals: {
      component: MemberApprovalsScreen,
      path: 'members/requests',
      access: ['members:write'],
    },
    MemberImport: {
      component: MemberImportScreen,
      path: 'members/import',
      access: ['members:write'],
    },
    InviteCodes: { component: InviteCodesScreen, path: 'members/codes', access: ['members:write'] },
    JoinCode: { component: JoinCodeScreen, path: 'members/join-code', access: ['members:write'] },
    DeletionRequests: {
      component: DeletionRequestsScreen,
      path: 'members/deletions',
      access: ['members:admin'],
    },
    MemberDetail: {
      component: MemberDetailScreen,
      path: 'members/:memberId',
      access: ['members:read'],
    },
    MemberEdit: {
      component: MemberEditScreen,
      path: 'members/:memberId/edit',
      access: ['members:write'],
    },
    JoinOrganization: { component: JoinOrganizationScreen, path: 'join', access: 'user' },
  },
  listHomeHighlights({ members }, { t }) {
    const { pendingCount = 0, deletionRequestCount = 0 } = members ?? {};
    return [
      pendingCount > 0 && {
        icon: 'account-clock-outline',
        title: t('members.approvals.waiting', { count: formatLimitedCount(pendingCount) }),
        target: ['MemberApprovals'],
      },
      deletionRequestCount > 0 && {
        icon: 'account-remove-outline',
        title: t('members.deletions.waiting', { count: formatLimitedCount(deletionRequestCount) }),
        target: ['DeletionRequests'],
      },
    ];
  },
  resolveNotificationTarget({ type, recordId }) {
    if (type === 'members.deletion_requested') return ['DeletionRequests'];
    return recordId ? ['MemberDetail', { memberId: recordId }] : ['Home'];
  },
};
