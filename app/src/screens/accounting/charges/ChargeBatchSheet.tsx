import { formatAmount, type ChargeBatch } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { Button } from '@components/buttons';
import { FactList } from '@components/common';
import { BottomSheet } from '@components/modals';
import { useDisclosure } from '@hooks/useDisclosure';
import { useLocalization } from '@hooks/useLocalization';
import { usePermission } from '@hooks/useMembership';
import { useReverseChargeBatch } from '@services/accounting.service';
import { joinDetails } from '@utils/text';
import { describeAllocation, describeReversedStatus } from '../accountingAppearance';
import { AmountPanel } from '../AmountPanel';
import { ReasonSheet } from '../ReasonSheet';

export function ChargeBatchSheet({
  batch,
  onClose,
}: {
  batch: ChargeBatch;
  onClose(): void;
}): ReactElement {
  const { t, formatDate, formatDateTime } = useLocalization();
  const canReverse = usePermission('accounting:admin');
  const reverseBatch = useReverseChargeBatch();
  const reversalSheet = useDisclosure();

  if (reversalSheet.isOpen) {
    return (
      <ReasonSheet
        action="reverseBatch"
        subject={joinDetails(batch.description, formatDate(batch.date))}
        onSubmit={reason => reverseBatch({ params: { id: batch.id }, body: { reason } })}
        onClose={reversalSheet.close}
      />
    );
  }
  return (
    <BottomSheet title={t('accounting.charges.detailTitle')} onClose={onClose}>
      <AmountPanel
        label={t('accounting.charges.total')}
        formattedAmount={formatAmount(batch.total)}
        caption={batch.description}
        status={batch.reversedAt ? describeReversedStatus(t) : undefined}
      />
      <FactList
        facts={[
          { label: t('accounting.amount'), value: describeAllocation(batch, t) },
          { label: t('accounting.charges.units'), value: String(batch.unitCount) },
          { label: t('common.date'), value: formatDate(batch.date) },
          { label: t('accounting.entry.createdAt'), value: formatDateTime(batch.createdAt) },
        ]}
      />
      {canReverse && !batch.reversedAt && (
        <Button
          variant="redText"
          label={t('accounting.reverseBatch.label')}
          onPress={reversalSheet.open}
        />
      )}
    </BottomSheet>
  );
}
