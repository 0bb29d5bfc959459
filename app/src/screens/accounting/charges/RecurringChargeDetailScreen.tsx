import { formatAmount } from '@gatefold/contract';
import type { ReactElement } from 'react';
import type { ScreenProps } from '@apptypes/navigation';
import { ActionButton, Button } from '@components/buttons';
import { EqualColumns, FactList, Notice } from '@components/common';
import { DetailLayout } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useDisclosure } from '@hooks/useDisclosure';
import { useLocalization } from '@hooks/useLocalization';
import {
  useDeleteRecurringCharge,
  useRecurringCharge,
  useUpdateRecurringCharge,
} from '@services/accounting.service';
import { describeChargedUnits, describeRecurringChargeStatus } from '../accountingAppearance';
import { AmountPanel } from '../AmountPanel';
import { ChargePreviewSheet } from './ChargePreviewSheet';

export function RecurringChargeDetailScreen({
  route,
}: ScreenProps<'RecurringChargeDetail'>): ReactElement {
  const { t, formatDate } = useLocalization();
  const { navigate, goBack } = useAppNavigation();
  const params = { id: route.params.chargeId };
  const query = useRecurringCharge({ params });
  const updateCharge = useUpdateRecurringCharge();
  const deleteCharge = useDeleteRecurringCharge();
  const previewSheet = useDisclosure();
  const isPaused = query.data?.status === 'paused';

  return (
    <DetailLayout
      title={t('accounting.dues.title')}
      query={query}
      renderFooter={() => (
        <Button
          icon="pencil-outline"
          label={t('common.edit')}
          onPress={() => navigate('RecurringChargeEdit', route.params)}
        />
      )}
    >
      {charge => (
        <>
          <AmountPanel
            label={t('accounting.dues.everyMonth')}
            formattedAmount={formatAmount(charge.amount)}
            caption={charge.description}
            status={describeRecurringChargeStatus(charge, t)}
          />
          {charge.status === 'blocked' && (
            <Notice tone="red" message={t('accounting.dues.blockedMessage')} />
          )}
          <FactList
            facts={[
              {
                label: t('accounting.charges.method'),
                value: t(`accounting.charges.methods.${charge.method}`),
              },
              {
                label: t('accounting.charges.units'),
                value: describeChargedUnits(charge.unitIds, t),
              },
              { label: t('accounting.dues.dayOfMonth'), value: String(charge.dayOfMonth) },
              {
                label: t('accounting.dues.nextDate'),
                value: !isPaused && formatDate(charge.nextDate),
              },
            ]}
          />
          <EqualColumns>
            <Button
              variant="outline"
              isCompact
              icon="eye-outline"
              label={t('accounting.charges.preview')}
              onPress={previewSheet.open}
            />
            <ActionButton
              variant="outline"
              isCompact
              icon={isPaused ? 'play-outline' : 'pause'}
              label={t(isPaused ? 'accounting.dues.resume' : 'accounting.dues.pause')}
              successMessage={t('common.saved')}
              onPress={() =>
                updateCharge({ params, body: { status: isPaused ? 'active' : 'paused' } })
              }
            />
          </EqualColumns>
          <ActionButton
            variant="redText"
            label={t('common.delete')}
            confirmation={{
              title: t('accounting.dues.deleteTitle'),
              message: t('accounting.dues.deleteMessage'),
            }}
            onPress={() => deleteCharge({ params }).then(goBack)}
          />
          {previewSheet.isOpen && (
            <ChargePreviewSheet charge={charge} onClose={previewSheet.close} />
          )}
        </>
      )}
    </DetailLayout>
  );
}
