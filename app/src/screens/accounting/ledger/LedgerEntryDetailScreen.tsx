import type { LedgerEntry } from '@gatefold/contract';
import type { ReactElement } from 'react';
import type { ScreenProps } from '@apptypes/navigation';
import { Button } from '@components/buttons';
import { FactList, Notice } from '@components/common';
import { DetailLayout } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useDisclosure } from '@hooks/useDisclosure';
import { useLocalization } from '@hooks/useLocalization';
import { usePermission } from '@hooks/useMembership';
import { useLedgerEntry, useReverseLedgerEntry } from '@services/accounting.service';
import { describeEntry, describeReversedStatus } from '../accountingAppearance';
import { AmountPanel } from '../AmountPanel';
import { ReasonSheet } from '../ReasonSheet';

function LedgerEntryDetails({ entry }: { entry: LedgerEntry }): ReactElement {
  const { t, formatDate, formatDateTime } = useLocalization();
  const { navigate } = useAppNavigation();
  const canReverse = usePermission('accounting:admin');
  const reverseEntry = useReverseLedgerEntry();
  const reversalSheet = useDisclosure();
  const { label, signedAmount } = describeEntry(entry, t);
  const linkedEntryId = entry.reversedById ?? entry.reversalOfId;
  const author = entry.authorMemberId
    ? (entry.authorName ?? t('common.formerMember'))
    : t('accounting.entry.automatic');

  return (
    <>
      <AmountPanel
        label={label}
        formattedAmount={signedAmount}
        caption={entry.description}
        status={entry.reversedById ? describeReversedStatus(t) : undefined}
      />
      <FactList
        facts={[
          { label: t('common.unit'), value: entry.unitLabel },
          { label: t('common.date'), value: formatDate(entry.date) },
          { label: t('accounting.reference'), value: entry.reference },
          { label: t('accounting.entry.number'), value: String(entry.entryNumber) },
          { label: t('accounting.entry.author'), value: author },
          { label: t('accounting.entry.createdAt'), value: formatDateTime(entry.createdAt) },
        ]}
      />
      {linkedEntryId ? (
        <Notice
          icon="undo-variant"
          message={t(
            entry.reversedById ? 'accounting.entry.wasReversed' : 'accounting.entry.isReversal',
          )}
          action={{
            label: t('accounting.entry.openLinked'),
            onPress: () => navigate('LedgerEntryDetail', { entryId: linkedEntryId }),
          }}
        />
      ) : (
        canReverse && (
          <Button
            variant="redText"
            label={t('accounting.reverseEntry.label')}
            onPress={reversalSheet.open}
          />
        )
      )}
      {reversalSheet.isOpen && (
        <ReasonSheet
          action="reverseEntry"
          onSubmit={(reason, id) =>
            reverseEntry({ params: { id: entry.id }, body: { id, reason } })
          }
          onClose={reversalSheet.close}
        />
      )}
    </>
  );
}

export function LedgerEntryDetailScreen({ route }: ScreenProps<'LedgerEntryDetail'>): ReactElement {
  const { t } = useLocalization();
  const query = useLedgerEntry({ params: { id: route.params.entryId } });
  return (
    <DetailLayout
      title={t('accounting.entry.title')}
      subtitle={query.data?.unitLabel}
      query={query}
    >
      {entry => <LedgerEntryDetails entry={entry} />}
    </DetailLayout>
  );
}
