import type { Pass } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { ActionButton, Button } from '@components/buttons';
import { EqualColumns } from '@components/common';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useDisclosure } from '@hooks/useDisclosure';
import { useLocalization } from '@hooks/useLocalization';
import { useMembership, usePermission } from '@hooks/useMembership';
import { useRuntime } from '@services/RuntimeContext';
import { useUpdatePass } from '@services/visitors.service';
import { showToast } from '@utils/showToast';
import { buildShareMessage } from './buildShareMessage';
import { ExtendPassSheet } from './ExtendPassSheet';

function useShareMessage(pass: Pass): string {
  return buildShareMessage(pass, useMembership().organization.name, useLocalization());
}

/** Shares an active pass, or invites the visitor of an ended one again. */
export function PassMainAction({ pass }: { pass: Pass }): ReactElement | null {
  const { t } = useLocalization();
  const { replace } = useAppNavigation();
  const { sharing } = useRuntime().device;
  const canWrite = usePermission('visitors:write');
  const message = useShareMessage(pass);

  async function sharePass(): Promise<void> {
    const result = await sharing.shareText({ title: t('visitors.passTitle'), message });
    if (result === 'copied') showToast(t('visitors.invitationCopied'));
  }

  if (pass.status === 'active')
    return <ActionButton icon="share-variant" label={t('visitors.share')} onPress={sharePass} />;
  if (!canWrite) return null;
  return (
    <Button
      icon="account-reactivate-outline"
      label={t('visitors.inviteAgain')}
      onPress={() => replace('PassForm', { sourcePassId: pass.id })}
    />
  );
}

export function PassActions({ pass }: { pass: Pass }): ReactElement {
  const { t } = useLocalization();
  const { sharing } = useRuntime().device;
  const canWrite = usePermission('visitors:write');
  const message = useShareMessage(pass);
  const updatePass = useUpdatePass();
  const extendSheet = useDisclosure();
  const isActive = pass.status === 'active';

  return (
    <>
      {isActive && (
        <EqualColumns>
          <ActionButton
            variant="outline"
            icon="content-copy"
            label={t('common.copy')}
            successMessage={t('common.copied')}
            onPress={() => sharing.copyText(pass.code)}
          />
          <ActionButton
            variant="outline"
            icon="message-text-outline"
            label={t('visitors.sms')}
            onPress={() => sharing.composeSms(message)}
          />
        </EqualColumns>
      )}
      {canWrite && (isActive || pass.status === 'expired') && (
        <EqualColumns>
          <Button
            variant={isActive ? 'text' : 'outline'}
            label={t('visitors.extend')}
            onPress={extendSheet.open}
          />
          {isActive && (
            <ActionButton
              variant="redText"
              label={t('visitors.revoke')}
              successMessage={t('visitors.revoked')}
              confirmation={{
                title: t('visitors.revokeTitle'),
                message: t('visitors.revokeMessage', { name: pass.visitorName }),
              }}
              onPress={() => updatePass({ params: { id: pass.id }, body: { status: 'revoked' } })}
            />
          )}
        </EqualColumns>
      )}
      {extendSheet.isOpen && <ExtendPassSheet pass={pass} onClose={extendSheet.close} />}
    </>
  );
}
