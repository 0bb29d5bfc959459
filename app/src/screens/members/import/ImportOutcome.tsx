import type { ImportResult } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { Button } from '@components/buttons';
import { EmptyState, FigureCard } from '@components/common';
import { ScreenLayout } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';

const FIGURE_KEYS = ['mailCount', 'codeCount', 'newUnitCount'] as const;

type SummaryProps = Pick<ImportResult, 'summary'>;

export function ImportFigures({ summary }: SummaryProps): ReactElement {
  const { t } = useLocalization();
  return (
    <FigureCard
      figures={FIGURE_KEYS.map(key => ({
        label: t(`members.import.figures.${key}`),
        value: summary[key],
      }))}
    />
  );
}

export function ImportOutcome({ summary }: SummaryProps): ReactElement {
  const { t } = useLocalization();
  const { goBack, replace } = useAppNavigation();
  const hasCodes = summary.codeCount > 0;
  return (
    <ScreenLayout
      title={t('members.import.doneTitle')}
      footer={
        <>
          {hasCodes && (
            <Button
              icon="key-outline"
              label={t('members.codes.title')}
              onPress={() => replace('InviteCodes')}
            />
          )}
          <Button variant={hasCodes ? 'text' : 'gold'} label={t('common.done')} onPress={goBack} />
        </>
      }
    >
      <EmptyState icon="check" tone="green" message={t('members.import.doneMessage')} />
      <ImportFigures summary={summary} />
    </ScreenLayout>
  );
}
