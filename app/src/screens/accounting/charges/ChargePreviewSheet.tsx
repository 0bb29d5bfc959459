import { formatAmount, type ChargeAllocation } from '@gatefold/contract';
import type { ReactElement, ReactNode } from 'react';
import { AppText, ListCard } from '@components/common';
import { PagedList } from '@components/layouts';
import { BottomSheet } from '@components/modals';
import { useLocalization } from '@hooks/useLocalization';
import { useChargePreview } from '@services/accounting.service';
import { joinDetails } from '@utils/text';
import { AmountPanel } from '../AmountPanel';

export type PreviewedCharge = ChargeAllocation & { description: string };

type ChargePreviewSheetProps = {
  charge: PreviewedCharge;
  /** Shown once the preview has loaded. */
  footer?: ReactNode;
  onClose(): void;
};

export function ChargePreviewSheet({
  charge,
  footer,
  onClose,
}: ChargePreviewSheetProps): ReactElement {
  const { t } = useLocalization();
  const { method, amount, unitIds, description } = charge;
  const query = useChargePreview({ body: { method, amount, unitIds } });
  const preview = query.error ? undefined : query.firstPage;

  return (
    <BottomSheet
      title={t('accounting.charges.preview')}
      hasList
      footer={preview && footer}
      onClose={onClose}
    >
      <PagedList
        query={query}
        header={
          preview && (
            <AmountPanel
              label={t('accounting.charges.total')}
              formattedAmount={formatAmount(preview.total)}
              caption={joinDetails(
                description,
                t('accounting.unitCount', { count: preview.items.length }),
              )}
            />
          )
        }
        empty={{ icon: 'home-group', message: t('accounting.errors.no_units_to_charge') }}
        getKey={item => item.unitId}
        renderItem={item => (
          <ListCard
            title={item.unitLabel}
            subtitle={
              method === 'share'
                ? t('accounting.charges.share', { share: Number(item.ownershipShare) })
                : null
            }
            accessory={<AppText variant="rowTitle">{formatAmount(item.amount)}</AppText>}
          />
        )}
      />
    </BottomSheet>
  );
}
