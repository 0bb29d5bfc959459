import { ROUND_OUTCOMES, type RoundOutcome } from '@gatefold/contract';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '@apptypes/navigation';
import { FilterOptionGroup } from '@components/inputs';
import { ListLayout } from '@components/layouts';
import { useLocalization } from '@hooks/useLocalization';
import { useRoundRuns } from '@services/rounds.service';
import { RunCard } from './RunCard';

export function RoundRunsScreen({ route }: ScreenProps<'RoundRuns'>): ReactElement {
  const { t } = useLocalization();
  const [filter, setFilter] = useState<RoundOutcome | 'flagged' | undefined>(route.params?.status);
  const runs = useRoundRuns({
    query: filter === 'flagged' ? { isFlagged: true } : { status: filter },
  });
  const options = [
    { value: undefined, label: t('rounds.filters.all') },
    ...ROUND_OUTCOMES.map(value => ({ value, label: t(`rounds.filters.${value}`) })),
    { value: 'flagged' as const, label: t('rounds.flagged') },
  ];

  return (
    <ListLayout
      title={t('home.modules.rounds')}
      subtitle={t('rounds.history')}
      query={runs}
      header={<FilterOptionGroup options={options} value={filter} onChange={setFilter} />}
      empty={{ icon: 'history', message: t('rounds.run.empty') }}
      renderItem={run => <RunCard run={run} />}
    />
  );
}
