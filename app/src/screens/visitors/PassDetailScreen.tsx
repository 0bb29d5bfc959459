import { formatCode } from '@gatefold/contract';
import type { ReactElement } from 'react';
import type { ScreenProps } from '@apptypes/navigation';
import { ActionButton } from '@components/buttons';
import { AppText, FactList, QrCode, SummaryPanel } from '@components/common';
import { DetailLayout } from '@components/layouts';
import { useLocalization } from '@hooks/useLocalization';
import { useRuntime } from '@services/RuntimeContext';
import { usePass, useUpdatePass } from '@services/visitors.service';
import { brandColors } from '@theme/colors';
import { joinDetails } from '@utils/text';
import { describePassStatus } from './passAppearance';

export function PassDetailScreen({ route }: ScreenProps<'PassDetail'>): ReactElement {
  const { t, formatDateTime } = useLocalization();
  const { sharing } = useRuntime().device;
  const params = { id: route.params.passId };
  const query = usePass({ params });
  const updatePass = useUpdatePass();

  return (
    <DetailLayout
      title={t('visitors.passTitle')}
      subtitle={query.data?.visitorName}
      query={query}
      renderFooter={pass => (
        <ActionButton
          icon="content-copy"
          label={t('common.copy')}
          successMessage={t('common.copied')}
          onPress={() => sharing.copyText(pass.code)}
        />
      )}
    >
      {pass => (
        <>
          <SummaryPanel
            label={t(pass.multiUse ? 'visitors.multiUse' : 'visitors.singleUse')}
            status={describePassStatus(pass, t)}
          >
            <QrCode value={pass.code} accessibilityLabel={t('visitors.qrCode')} />
            <AppText variant="display" color={brandColors.white} align="center" selectable>
              {formatCode(pass.code)}
            </AppText>
          </SummaryPanel>
          <FactList
            facts={[
              { label: t('visitors.validFrom'), value: formatDateTime(pass.validFrom) },
              { label: t('visitors.validTo'), value: formatDateTime(pass.validTo) },
              { label: t('visitors.visiting'), value: joinDetails(pass.hostName, pass.unitLabel) },
            ]}
          />
          {pass.status === 'active' && (
            <ActionButton
              variant="redText"
              label={t('visitors.revoke')}
              confirmation={{
                title: t('visitors.revokeTitle'),
                message: t('visitors.revokeMessage', { name: pass.visitorName }),
              }}
              onPress={() => updatePass({ params, body: { status: 'revoked' } })}
            />
          )}
        </>
      )}
    </DetailLayout>
  );
}
