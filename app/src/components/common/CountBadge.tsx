import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { brandColors } from '@theme/colors';
import { radii } from '@theme/layout';
import { formatLimitedCount } from '@utils/text';
import { AppText } from './AppText';

type CountBadgeProps = { count: number | undefined; style?: StyleProp<ViewStyle> };

export function CountBadge({ count, style }: CountBadgeProps): ReactElement | null {
  if (!count) return null;
  return (
    <View style={[styles.badge, style]}>
      <AppText variant="fieldLabel" color={brandColors.white} maxFontSizeMultiplier={1.3}>
        {formatLimitedCount(count)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 19,
    paddingHorizontal: 5,
    paddingVertical: 2,
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: brandColors.red,
  },
});
