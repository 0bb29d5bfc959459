import type { ReactElement } from 'react';
import type { ScreenProps } from '@apptypes/navigation';
import { ActionButton, Button } from '@components/buttons';
import { FactList, Notice, SummaryPanel } from '@components/common';
import { DetailLayout } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { usePermission } from '@hooks/useMembership';
import {
  useCredential,
  useReportCredentialLost,
  useUpdateCredential,
} from '@services/access.service';
import { formatAccessSchedule } from '@utils/formatAccessSchedule';
import { describeCredentialStatus } from './credentialAppearance';

export function CredentialDetailScreen({ route }: ScreenProps<'CredentialDetail'>): ReactElement {
  const localization = useLocalization();
  const { t, formatDateTime } = localization;
  const { navigate, replace } = useAppNavigation();
  const params = { id: route.params.credentialId };
  const query = useCredential({ params });
  const isActive = query.data?.status === 'active';
  const canReportLost = usePermission('access:write') && isActive;
  const isAdmin = usePermission('access:admin');
  const canEdit = isAdmin && isActive;
  const reportLost = useReportCredentialLost();
  const updateCredential = useUpdateCredential();

  return (
    <DetailLayout
      title={t('access.credential')}
      subtitle={query.data?.holderName ?? undefined}
      headerActions={[
        canEdit && {
          icon: 'pencil-outline',
          label: t('common.edit'),
          onPress: () => navigate('CredentialEdit', route.params),
        },
      ]}
      query={query}
      renderFooter={() =>
        isAdmin && !isActive ? (
          <Button
            icon="plus"
            label={t('access.issueReplacement')}
            onPress={() => replace('CredentialForm', { sourceCredentialId: params.id })}
          />
        ) : (
          canReportLost && (
            <ActionButton
              variant="red"
              icon="alert-outline"
              label={t('access.reportLost')}
              successMessage={t('access.blocked')}
              confirmation={{
                title: t('access.reportLostTitle'),
                message: t('access.reportLostMessage'),
              }}
              onPress={() => reportLost({ params })}
            />
          )
        )
      }
    >
      {credential => (
        <>
          <SummaryPanel
            label={t(`access.kinds.${credential.kind}`)}
            title={credential.value}
            subtitle={credential.label ?? undefined}
            status={describeCredentialStatus(credential, t)}
          />
          {!isActive && <Notice message={t('access.blockedMessage')} />}
          <FactList
            facts={[
              { label: t('access.holder'), value: credential.holderName },
              {
                label: t('visitors.validFrom'),
                value: formatDateTime(credential.validFrom ?? credential.createdAt),
              },
              {
                label: t('visitors.validTo'),
                value: credential.validTo
                  ? formatDateTime(credential.validTo)
                  : t('access.noExpiry'),
              },
              {
                label: t('access.schedule'),
                value: credential.schedule
                  ? formatAccessSchedule(credential.schedule, localization)
                  : t('access.anyTime'),
              },
              {
                label: t('access.accessPoints'),
                value:
                  credential.accessPoints.map(({ name }) => name).join(', ') || t('common.all'),
              },
            ]}
          />
          {canEdit && (
            <ActionButton
              variant="redText"
              label={t('access.revoke')}
              successMessage={t('access.blocked')}
              confirmation={{ title: t('access.revokeTitle'), message: t('access.revokeMessage') }}
              onPress={() => updateCredential({ params, body: { status: 'revoked' } })}
            />
          )}
        </>
      )}
    </DetailLayout>
  );
}
