import { formatAmount } from '@gatefold/contract';
import { useState, type ReactElement } from 'react';
import { AppText, ListCard } from '@components/common';
import { ListLayout } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { useChargeBatches } from '@services/accounting.service';
import { joinDetails } from '@utils/text';
import { describeReversedStatus } from '../accountingAppearance';
import { ChargeBatchSheet } from './ChargeBatchSheet';

export function ChargeBatchesScreen(): ReactElement {
  const { t, formatDate } = useLocalization();
  const { navigate } = useAppNavigation();
  const batches = useChargeBatches();
  const [selectedId, setSelectedId] = useState<string>();
  const selectedBatch = batches.data?.find(batch => batch.id === selectedId);

  return (
    <>
      <ListLayout
        title={t('accounting.charges.title')}
        query={batches}
        empty={{ icon: 'home-group', message: t('accounting.charges.empty') }}
        createAction={{
          label: t('accounting.charges.create'),
          onPress: () => navigate('ChargeBatchForm'),
        }}
        renderItem={batch => (
          <ListCard
            icon={batch.recurringChargeId ? 'calendar-sync-outline' : 'home-group'}
            tone={batch.recurringChargeId ? 'navy' : 'gold'}
            title={batch.description}
            subtitle={joinDetails(
              formatDate(batch.date),
              t('accounting.unitCount', { count: batch.unitCount }),
            )}
            status={batch.reversedAt ? describeReversedStatus(t) : undefined}
            accessory={<AppText variant="rowTitle">{formatAmount(batch.total)}</AppText>}
            onPress={() => setSelectedId(batch.id)}
          />
        )}
      />
      {selectedBatch && (
        <ChargeBatchSheet batch={selectedBatch} onClose={() => setSelectedId(undefined)} />
      )}
    </>
  );
}
