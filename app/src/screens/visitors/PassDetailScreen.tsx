import { type Pass } from '@gatefold/contract';
import type { ReactElement } from 'react';
import type { ScreenProps } from '@apptypes/navigation';
import { AppText, CodeText, Column, FactList, QrCode, SummaryPanel } from '@components/common';
import { DetailLayout } from '@components/layouts';
import { useLocalization } from '@hooks/useLocalization';
import { usePass } from '@services/visitors.service';
import { brandColors } from '@theme/colors';
import { formatAccessSchedule } from '@utils/formatAccessSchedule';
import { joinDetails } from '@utils/text';
import { PassActions, PassMainAction } from './PassActions';
import { describePassStatus } from './passAppearance';

function PassSummary({ pass }: { pass: Pass }): ReactElement {
  const localization = useLocalization();
  const { t, formatDateTime } = localization;
  return (
    <>
      <SummaryPanel
        label={t(pass.multiUse ? 'visitors.multiUse' : 'visitors.singleUse')}
        status={describePassStatus(pass, t)}
      >
        {pass.status === 'active' && (
          <QrCode value={pass.code} accessibilityLabel={t('visitors.qrCode')} />
        )}
        <Column gap={0}>
          <CodeText code={pass.code} />
          <AppText variant="caption" color={brandColors.paleNavy} align="center">
            {t(`visitors.codeHints.${pass.status}`)}
          </AppText>
        </Column>
      </SummaryPanel>
      <FactList
        facts={[
          { label: t('visitors.validFrom'), value: formatDateTime(pass.validFrom) },
          { label: t('visitors.validTo'), value: formatDateTime(pass.validTo) },
          {
            label: t('access.schedule'),
            value: pass.schedule && formatAccessSchedule(pass.schedule, localization),
          },
          {
            label: t('visitors.visiting'),
            value: joinDetails(pass.hostName ?? t('common.formerMember'), pass.unitLabel),
          },
          { label: t('visitors.plate'), value: pass.plate },
          {
            label: t('visitors.lastEntry'),
            value: pass.lastEntryAt && formatDateTime(pass.lastEntryAt),
          },
          {
            label: t('visitors.lastExit'),
            value: pass.lastExitAt && formatDateTime(pass.lastExitAt),
          },
        ]}
      />
    </>
  );
}

export function PassDetailScreen({ route }: ScreenProps<'PassDetail'>): ReactElement {
  const { t } = useLocalization();
  const query = usePass({ params: { id: route.params.passId } });
  return (
    <DetailLayout
      title={t('visitors.passTitle')}
      subtitle={
        query.data && joinDetails(query.data.visitorName, t(`visitors.types.${query.data.type}`))
      }
      query={query}
      renderFooter={pass => <PassMainAction pass={pass} />}
    >
      {pass => (
        <>
          <PassSummary pass={pass} />
          <PassActions pass={pass} />
        </>
      )}
    </DetailLayout>
  );
}
