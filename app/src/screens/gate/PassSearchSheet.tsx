import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText, EmptyState, ListCard } from '@components/common';
import { SearchField } from '@components/inputs';
import { BottomSheet } from '@components/modals';
import { useLocalization } from '@hooks/useLocalization';
import { useSearch } from '@hooks/useSearch';
import {
  describePassStatus,
  formatPassValidity,
  PASS_TYPE_ICONS,
} from '@screens/visitors/passAppearance';
import { searchVisitors } from '@services/gate/cacheQueries';
import { useRuntime } from '@services/RuntimeContext';
import { selectGateCache } from '@store/gate.slice';
import { useAppSelector } from '@store/useAppSelector';
import { spacing } from '@theme/layout';
import { joinDetails } from '@utils/text';

const RESULT_LIMIT = 20;

/** Searches the cache, which follows the server's changes, so it works the same offline. */
export function PassSearchSheet({
  onSelect,
  onClose,
}: {
  onSelect(code: string): void;
  onClose(): void;
}): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { gate } = useRuntime();
  const search = useSearch();
  const cache = useAppSelector(selectGateCache);
  const matches = cache ? searchVisitors(gate.listPasses(), search.term) : [];
  const passes = [
    ...matches.filter(pass => pass.status === 'active'),
    ...matches.filter(pass => pass.status !== 'active'),
  ];

  return (
    <BottomSheet title={t('gate.findPass')} onClose={onClose} hasList>
      <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
        <SearchField search={search} placeholder={t('gate.searchPlaceholder')} autoFocus />
        {passes.slice(0, RESULT_LIMIT).map(pass => (
          <ListCard
            key={pass.id}
            icon={PASS_TYPE_ICONS[pass.type]}
            title={pass.visitorName}
            subtitle={joinDetails(
              pass.unitLabel,
              pass.plate,
              formatPassValidity(pass, localization),
            )}
            status={describePassStatus(pass, t)}
            onPress={() => {
              onClose();
              onSelect(pass.code);
            }}
          />
        ))}
        {passes.length === 0 && <EmptyState icon="magnify" message={t('gate.noPassFound')} />}
        {passes.length > RESULT_LIMIT && (
          <AppText tone="secondary" align="center">
            {t('gate.moreMatches', { count: passes.length - RESULT_LIMIT })}
          </AppText>
        )}
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.screen, paddingTop: 0, gap: spacing.gap },
});
