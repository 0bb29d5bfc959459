import { MINUTE_MS } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { AppText, Notice } from '@components/common';
import { useLocalization } from '@hooks/useLocalization';
import { selectGateCache, selectIsGateOnline } from '@store/gate.slice';
import { useAppSelector } from '@store/useAppSelector';
import { useServerTime } from './useServerTime';

/** The age of the offline cache: a warning while the gate decides from it, otherwise a caption. */
export function CacheStatus(): ReactElement | null {
  const { t, formatRelativeTime } = useLocalization();
  const generatedAt = useAppSelector(selectGateCache)?.generatedAt;
  const isOnline = useAppSelector(selectIsGateOnline);
  const nowMs = useServerTime(MINUTE_MS / 4);
  if (!generatedAt) return isOnline ? null : <Notice tone="gold" message={t('gate.noCache')} />;

  const age =
    nowMs - Date.parse(generatedAt) < MINUTE_MS
      ? t('common.justNow')
      : formatRelativeTime(generatedAt, nowMs);
  if (!isOnline)
    return <Notice tone="gold" icon="cloud-off-outline" message={t('gate.usingCache', { age })} />;
  return (
    <AppText variant="caption" tone="secondary" align="center">
      {t('gate.cacheReady', { age })}
    </AppText>
  );
}
