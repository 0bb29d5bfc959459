import { formatCode } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { ActionButton } from '@components/buttons';
import { AppText, ListCard } from '@components/common';
import { ListLayout } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { useExportInviteCodes, useMembers } from '@services/members.service';
import { InvitationActions } from './MemberActions';
import {
  describeAssignment,
  describeMemberStatus,
  getMemberName,
  isInvitationExpired,
} from './memberAppearance';

export function InviteCodesScreen(): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { navigate } = useAppNavigation();
  const invitations = useMembers({ query: { status: 'invited', hasEmail: false } });
  const exportCodes = useExportInviteCodes();

  return (
    <ListLayout
      title={t('members.codes.title')}
      subtitle={t('members.codes.summary')}
      query={invitations}
      empty={{
        icon: 'key-outline',
        message: t('members.codes.empty'),
        action: { label: t('members.invitation.title'), onPress: () => navigate('InviteMember') },
      }}
      footer={
        Boolean(invitations.data?.length) && (
          <ActionButton
            icon="download-outline"
            label={t('common.exportCsv')}
            onPress={() => exportCodes({})}
          />
        )
      }
      renderItem={member => {
        const code = isInvitationExpired(member) ? null : member.inviteCode;
        return (
          <ListCard
            title={getMemberName(member, t)}
            subtitle={describeAssignment(member, localization)}
            status={code ? undefined : describeMemberStatus(member, t)}
            accessory={
              code ? (
                <AppText variant="header" numberOfLines={1} maxFontSizeMultiplier={1.2} selectable>
                  {formatCode(code)}
                </AppText>
              ) : null
            }
          >
            <InvitationActions key={member.id} member={member} isCompact />
          </ListCard>
        );
      }}
    />
  );
}
