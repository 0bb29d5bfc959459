import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, TOUCH_TARGET_SIZE } from '@theme/layout';

type TopOverlayProps = { zIndex: number; avoidsBackButton?: boolean; children: ReactNode };

/** Floats a card over the header of whichever screen is open. */
export function TopOverlay({ zIndex, avoidsBackButton, children }: TopOverlayProps): ReactElement {
  const top = useSafeAreaInsets().top + spacing.small;
  return (
    <View style={[styles.overlay, avoidsBackButton && styles.inset, { top, zIndex }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    paddingHorizontal: spacing.small,
    pointerEvents: 'box-none',
  },
  inset: { paddingLeft: spacing.screen + TOUCH_TARGET_SIZE + spacing.gap },
});
