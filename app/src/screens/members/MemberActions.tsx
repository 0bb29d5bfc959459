import type { Member } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { ActionButton, Button, type ButtonProps } from '@components/buttons';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { useMembership, usePermission } from '@hooks/useMembership';
import { useRemoveMember, useRenewInvitation, useUpdateMember } from '@services/members.service';
import { CodeActions } from './CodeSharing';
import { getMemberName, isInvitationExpired } from './memberAppearance';

type MemberActionProps = { member: Member } & Pick<ButtonProps, 'variant' | 'isCompact'>;

function RenewInvitationButton({ member, ...button }: MemberActionProps): ReactElement {
  const { t } = useLocalization();
  const renewInvitation = useRenewInvitation();
  const confirmation = {
    title: t('members.codes.replaceTitle'),
    message: t('members.codes.replaceMessage'),
  };
  return (
    <ActionButton
      {...button}
      icon="refresh"
      label={t(member.email ? 'members.invitation.resend' : 'members.codes.replace')}
      successMessage={t(member.email ? 'members.invitation.sent' : 'members.codes.replaced')}
      confirmation={isInvitationExpired(member) ? undefined : confirmation}
      onPress={() => renewInvitation({ params: { id: member.id } })}
    />
  );
}

/** Copy and Share while the code is valid, and its renewal after that. */
export function InvitationActions({
  member,
  isCompact,
}: Omit<MemberActionProps, 'variant'>): ReactElement | null {
  if (!member.inviteCode || !member.inviteUrl) return null;
  return isInvitationExpired(member) ? (
    <RenewInvitationButton
      member={member}
      isCompact={isCompact}
      variant={isCompact ? 'outline' : 'gold'}
    />
  ) : (
    <CodeActions code={member.inviteCode} url={member.inviteUrl} isCompact={isCompact} />
  );
}

export function MemberStatusActions({ member }: { member: Member }): ReactElement {
  const { t } = useLocalization();
  const { goBack, replace } = useAppNavigation();
  // A member leaves through Profile.
  const isSelf = useMembership().id === member.id;
  const canDeactivate = usePermission('members:admin') && !isSelf;
  const updateMember = useUpdateMember();
  const removeMember = useRemoveMember();
  const params = { id: member.id };
  const name = getMemberName(member, t);
  const removalKey =
    `members.removal.${member.status === 'suspended' ? 'active' : member.status}` as const;

  return (
    <>
      {member.status === 'invited' && !isInvitationExpired(member) && (
        <>
          <Button
            variant="navy"
            icon="account-plus-outline"
            label={t('members.invitation.another')}
            onPress={() => replace('InviteMember')}
          />
          <RenewInvitationButton member={member} variant="outline" />
        </>
      )}
      {canDeactivate && member.status === 'active' && (
        <ActionButton
          variant="outline"
          icon="account-lock-outline"
          label={t('members.suspend')}
          confirmation={{
            title: t('members.suspendTitle', { name }),
            message: t('members.suspendMessage'),
          }}
          successMessage={t('common.saved')}
          onPress={() => updateMember({ params, body: { status: 'suspended' } })}
        />
      )}
      {canDeactivate && (
        <ActionButton
          variant="redText"
          label={t(`${removalKey}.label`)}
          confirmation={{
            title: t(`${removalKey}.title`, { name }),
            message: t(`${removalKey}.message`),
          }}
          successMessage={t(`${removalKey}.done`)}
          onPress={() => removeMember({ params }).then(goBack)}
        />
      )}
    </>
  );
}
