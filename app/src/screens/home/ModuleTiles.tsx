import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import type { HomeSlotProps } from '@apptypes/appModule';
import { AppText, Card, CountBadge, IconBadge, SectionHeading } from '@components/common';
import { useAppModules, type NavigationEntry } from '@hooks/useAppModules';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useFontScale } from '@hooks/useFontScale';
import { useLocalization } from '@hooks/useLocalization';
import type { Tone } from '@theme/colors';
import { createStyleLookup } from '@theme/staticStyles';

const MINIMUM_TILE_WIDTH = 118;
const MAXIMUM_COLUMN_COUNT = 5;

const getCellWidthStyle = createStyleLookup<number, ViewStyle>(
  [2, 3, 4, MAXIMUM_COLUMN_COUNT],
  columnCount => ({ width: `${Math.floor(10_000 / columnCount) / 100}%` }),
);

type ModuleTileProps = {
  tile: NavigationEntry;
  tone: Tone;
  columnCount: number;
  badgeCount: number | undefined;
  navigate(screen: NavigationEntry['screen']): void;
};

const ModuleTile = memo(function ModuleTile({
  tile,
  tone,
  columnCount,
  badgeCount,
  navigate,
}: ModuleTileProps): ReactElement {
  const { t } = useLocalization();
  return (
    <View style={[styles.cell, getCellWidthStyle(columnCount)]}>
      <Card onPress={() => navigate(tile.screen)} style={styles.tile}>
        <IconBadge icon={tile.icon} tone={tone} />
        <AppText
          variant="strongCaption"
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.5}
        >
          {t(tile.titleKey)}
        </AppText>
        <CountBadge count={badgeCount} style={styles.badge} />
      </Card>
    </View>
  );
});

export function ModuleTiles({ summary }: Partial<HomeSlotProps>): ReactElement | null {
  const { t } = useLocalization();
  const { navigate } = useAppNavigation();
  const { tiles } = useAppModules();
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const columnCount = Math.min(
    MAXIMUM_COLUMN_COUNT,
    Math.max(2, Math.floor(width / (MINIMUM_TILE_WIDTH * fontScale))),
  );
  if (tiles.length === 0) return null;

  return (
    <>
      <SectionHeading title={t('home.menuGroups.services')} />
      <View role="group" aria-label={t('home.menuGroups.services')} style={styles.grid}>
        {tiles.map((tile, index) => (
          <ModuleTile
            key={tile.screen}
            tile={tile}
            tone={index % 2 === 0 ? 'navy' : 'gold'}
            columnCount={columnCount}
            navigate={navigate}
            badgeCount={summary && tile.module?.getBadgeCount?.(summary)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -4 },
  cell: { padding: 4 },
  tile: { alignItems: 'center', gap: 7, paddingHorizontal: 2, paddingVertical: 12 },
  badge: { position: 'absolute', top: 7, left: '58%' },
});
