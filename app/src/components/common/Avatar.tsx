import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { brandColors } from '@theme/colors';
import { radii } from '@theme/layout';
import { getBackgroundStyle, getSquareStyle } from '@theme/staticStyles';
import { useTheme } from '@theme/useTheme';
import { getInitials } from '@utils/text';
import { AppText } from './AppText';

/** `hasRing` is the form for a navy background. */
type AvatarProps = { name: string; size?: number; hasRing?: boolean };

export const Avatar = memo(function Avatar({
  name,
  size = 42,
  hasRing = false,
}: AvatarProps): ReactElement {
  const { tint } = useTheme().tones.navy;
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        getSquareStyle(size),
        getBackgroundStyle(tint),
        hasRing && styles.ring,
      ]}
    >
      <AppText
        variant={size > 56 ? 'heading' : 'rowTitle'}
        color={hasRing ? brandColors.navy : undefined}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  ring: { backgroundColor: brandColors.white, borderWidth: 3, borderColor: brandColors.gold },
});
