import type { VendorDetail } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { ActionButton, Button } from '@components/buttons';
import { Avatar, Card, ListRow, SectionHeading } from '@components/common';
import { MemberField } from '@components/inputs';
import { useAction } from '@hooks/useAction';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { usePermission } from '@hooks/useMembership';
import { useLinkVendorMember, useUnlinkVendorMember } from '@services/vendors.service';

export function VendorMembers({ vendor: { id, members } }: { vendor: VendorDetail }): ReactElement {
  const { t } = useLocalization();
  const { navigate } = useAppNavigation();
  const canInvite = usePermission('members:write');
  const linkMember = useLinkVendorMember();
  const unlinkMember = useUnlinkVendorMember();
  const linkAction = useAction(
    (memberId: string) => linkMember({ params: { id, memberId } }),
    t('common.saved'),
  );

  return (
    <>
      <SectionHeading title={t('vendors.members')} />
      <Card>
        {members.map(({ id: memberId, fullName }) => {
          const name = fullName ?? t('common.formerMember');
          return (
            <ListRow
              key={memberId}
              leading={<Avatar name={name} />}
              title={name}
              accessory={
                <ActionButton
                  variant="redText"
                  label={t('common.remove')}
                  accessibilityLabel={`${t('common.remove')}: ${name}`}
                  confirmation={{
                    title: t('vendors.unlinkTitle', { name }),
                    message: t('vendors.unlinkMessage'),
                  }}
                  onPress={() => unlinkMember({ params: { id, memberId } })}
                />
              }
            />
          );
        })}
        <MemberField
          label={t('vendors.linkMember')}
          hint={t('vendors.linkHint')}
          icon="account-plus-outline"
          permission="maintenance:read"
          value={null}
          onChange={linkAction.run}
        />
        {canInvite && (
          <Button
            variant="text"
            icon="email-plus-outline"
            label={t('vendors.inviteMember')}
            onPress={() => navigate('InviteMember')}
          />
        )}
      </Card>
    </>
  );
}
