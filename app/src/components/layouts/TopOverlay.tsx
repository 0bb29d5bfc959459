import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '@theme/layout';

type TopOverlayProps = { zIndex: number; children: ReactNode };

/** Floats a card over the header of whichever screen is open. */
export function TopOverlay({ zIndex, children }: TopOverlayProps): ReactElement {
  const top = useSafeAreaInsets().top + spacing.small;
  return <View style={[styles.overlay, { top, zIndex }]}>{children}</View>;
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
});
