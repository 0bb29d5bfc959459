import type { ReactElement } from 'react';
import { FigureCard } from '@components/common';
import { useLocalization } from '@hooks/useLocalization';
import { useSosStatistics } from '@services/sos.service';

const NO_VALUE = '–';

export function SosStatistics(): ReactElement {
  const { t, formatDuration } = useLocalization();
  const { data } = useSosStatistics();
  const responseTimeMs = data?.averageResponseTimeMs ?? null;

  return (
    <FigureCard
      figures={[
        { label: t('sos.statistics.alerts'), value: data?.alertCount ?? NO_VALUE },
        {
          label: t('sos.statistics.responseTime'),
          value: responseTimeMs === null ? NO_VALUE : formatDuration(responseTimeMs),
        },
        { label: t('sos.statistics.responders'), value: data?.responderCount ?? NO_VALUE },
      ]}
    />
  );
}
