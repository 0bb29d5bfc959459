import type { ReactElement } from 'react';
import { ActionButton } from '@components/buttons';
import { EmptyState, Notice, SummaryPanel } from '@components/common';
import { DetailLayout } from '@components/layouts';
import { useLocalization } from '@hooks/useLocalization';
import { useMembership, usePermission } from '@hooks/useMembership';
import { useDisableJoinCode, useJoinCode, useRotateJoinCode } from '@services/members.service';
import { CodeActions, CodeDisplay } from './CodeSharing';

export function JoinCodeScreen(): ReactElement {
  const { t } = useLocalization();
  const { organization } = useMembership();
  const canChange = usePermission('members:admin');
  const query = useJoinCode();
  const rotateJoinCode = useRotateJoinCode();
  const disableJoinCode = useDisableJoinCode();
  const message = t('members.codes.replaceMessage');

  return (
    <DetailLayout
      title={t('members.joinCode.title')}
      query={query}
      renderFooter={({ code, url }) =>
        code && url ? (
          <CodeActions code={code} url={url} />
        ) : (
          canChange && (
            <ActionButton label={t('members.joinCode.enable')} onPress={() => rotateJoinCode({})} />
          )
        )
      }
    >
      {({ code, url }) => (
        <>
          {code && url ? (
            <SummaryPanel label={organization.name}>
              <CodeDisplay code={code} url={url} />
            </SummaryPanel>
          ) : (
            <EmptyState icon="qrcode" message={t('members.joinCode.disabled')} />
          )}
          <Notice message={t('members.joinCode.hint')} />
          {canChange && code !== null && (
            <>
              <ActionButton
                variant="outline"
                icon="refresh"
                label={t('members.codes.replace')}
                confirmation={{ title: t('members.codes.replaceTitle'), message }}
                successMessage={t('members.codes.replaced')}
                onPress={() => rotateJoinCode({})}
              />
              <ActionButton
                variant="redText"
                label={t('members.joinCode.disable')}
                confirmation={{ title: t('members.joinCode.disableTitle'), message }}
                onPress={() => disableJoinCode({})}
              />
            </>
          )}
        </>
      )}
    </DetailLayout>
  );
}
