import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { HomeSlotProps } from '@apptypes/appModule';
import { AppText, Card, CountBadge, IconBadge, SectionHeading } from '@components/common';
import { useAppModules } from '@hooks/useAppModules';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';

const MINIMUM_TILE_WIDTH = 118;
const MAXIMUM_COLUMN_COUNT = 5;

export function ModuleTiles({ summary }: Partial<HomeSlotProps>): ReactElement | null {
  const { t } = useLocalization();
  const { navigate } = useAppNavigation();
  const { tiles } = useAppModules();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.min(
    MAXIMUM_COLUMN_COUNT,
    Math.max(2, Math.floor(width / (MINIMUM_TILE_WIDTH * fontScale))),
  );
  if (tiles.length === 0) return null;

  return (
    <>
      <SectionHeading title={t('home.menuGroups.services')} />
      <View role="group" aria-label={t('home.menuGroups.services')} style={styles.grid}>
        {tiles.map(({ screen, titleKey, icon, module }, index) => (
          <View
            key={screen}
            style={[styles.cell, { width: `${Math.floor(10_000 / columnCount) / 100}%` }]}
          >
            <Card onPress={() => navigate(screen)} style={styles.tile}>
              <IconBadge icon={icon} tone={index % 2 === 0 ? 'navy' : 'gold'} />
              <AppText
                variant="strongCaption"
                align="center"
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {t(titleKey)}
              </AppText>
              <CountBadge
                count={summary && module?.getBadgeCount?.(summary)}
                style={styles.badge}
              />
            </Card>
          </View>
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
