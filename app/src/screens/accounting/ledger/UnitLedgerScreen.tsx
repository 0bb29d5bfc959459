import type { ReactElement, ReactNode } from 'react';
import type { ScreenProps } from '@apptypes/navigation';
import { Button } from '@components/buttons';
import { ListLayout } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useDisclosure } from '@hooks/useDisclosure';
import { useLocalization } from '@hooks/useLocalization';
import { useMembership, usePermission } from '@hooks/useMembership';
import { usePaymentReports, useUnitLedger } from '@services/accounting.service';
import { joinDetails } from '@utils/text';
import { ExportSheet } from '../ExportSheet';
import { LedgerEntryCard, OpeningBalanceCard } from './LedgerCards';
import { LedgerHeader } from './LedgerHeader';
import { PostingButtons } from './PostingButtons';

const PENDING_REPORT_LIMIT = 5;

export function UnitLedgerView({
  unitId,
  unitSwitch,
}: {
  unitId: string;
  unitSwitch?: ReactNode;
}): ReactElement {
  const { t } = useLocalization();
  const { navigate } = useAppNavigation();
  const { organization } = useMembership();
  const canPost = usePermission('accounting:write');
  const exportSheet = useDisclosure();
  const query = useUnitLedger({ params: { id: unitId } });
  const { data: pendingReports = [] } = usePaymentReports({
    query: { unitId, status: 'pending', limit: PENDING_REPORT_LIMIT },
  });
  const ledger = query.firstPage;
  const openingRows =
    ledger?.openingBalance && ledger.openingDate && !query.hasNextPage
      ? [{ id: 'opening', balance: ledger.openingBalance, date: ledger.openingDate }]
      : [];

  return (
    <>
      <ListLayout
        title={t('home.modules.accounting')}
        subtitle={joinDetails(organization.name, ledger?.unitLabel)}
        headerActions={[
          canPost
            ? {
                icon: 'download-outline',
                label: t('accounting.export.title'),
                onPress: exportSheet.open,
              }
            : {
                icon: 'receipt-text-clock-outline',
                label: t('accounting.reports.title'),
                onPress: () => navigate('PaymentReports'),
              },
        ]}
        query={{ ...query, data: query.data && [...query.data, ...openingRows] }}
        header={
          <>
            {unitSwitch}
            {ledger && (
              <LedgerHeader unitId={unitId} ledger={ledger} pendingReports={pendingReports} />
            )}
          </>
        }
        empty={{ icon: 'wallet-outline', message: t('accounting.ledger.empty') }}
        renderItem={row =>
          'kind' in row ? <LedgerEntryCard entry={row} /> : <OpeningBalanceCard {...row} />
        }
        footer={
          canPost ? (
            <PostingButtons unitId={unitId} />
          ) : (
            <Button
              icon="receipt-text-plus-outline"
              label={t('accounting.reports.create')}
              onPress={() => navigate('PaymentReportForm', { unitId })}
            />
          )
        }
      />
      {exportSheet.isOpen && <ExportSheet unitId={unitId} onClose={exportSheet.close} />}
    </>
  );
}

export function UnitLedgerScreen({ route }: ScreenProps<'UnitLedger'>): ReactElement {
  return <UnitLedgerView unitId={route.params.unitId} />;
}
