import { useEffect, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWideLayout } from '@hooks/useIsWideLayout';
import { useLocalization } from '@hooks/useLocalization';
import { brandColors } from '@theme/colors';
import { radii, spacing } from '@theme/layout';
import { useTheme } from '@theme/useTheme';
import { IconButton } from '../buttons/IconButton';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Stack';
import { AppModal } from './AppModal';

const ENTRY_OFFSET = 48;
const ENTRY_DURATION_MS = 160;

type BottomSheetProps = {
  title: string;
  onClose(): void;
  /** Takes a fixed height and does not scroll, for content that is a list. */
  hasList?: boolean;
  footer?: ReactNode;
  children: ReactNode;
};

/** Open while it is mounted. On a wide screen it is a centered dialog. */
export function BottomSheet({
  title,
  onClose,
  hasList = false,
  footer,
  children,
}: BottomSheetProps): ReactElement {
  const { t } = useLocalization();
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const offset = useSharedValue(ENTRY_OFFSET);
  const entryStyle = useAnimatedStyle(
    () => ({ transform: [{ translateY: offset.get() }] }),
    [offset],
  );
  useEffect(() => offset.set(withTiming(0, { duration: ENTRY_DURATION_MS })), [offset]);

  return (
    <AppModal title={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.container,
          isWide && styles.wideContainer,
          { paddingTop: insets.top + spacing.screen },
        ]}
      >
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <Animated.View
          style={[
            styles.sheet,
            isWide && styles.wideSheet,
            hasList && styles.listSheet,
            { backgroundColor: colors.background, paddingBottom: insets.bottom },
            // In the dark theme the backdrop alone does not show the sheet's edge.
            isDark && { boxShadow: `0 0 0 1px ${colors.inputBorder}` },
            entryStyle,
          ]}
        >
          <Row style={styles.header}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          {hasList ? (
            children
          ) : (
            <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
              {children}
            </ScrollView>
          )}
          {footer ? (
            <Column gap={spacing.small} style={styles.footer}>
              {footer}
            </Column>
          ) : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    backgroundColor: brandColors.backdrop,
  },
  wideContainer: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxWidth: 560,
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    overflow: 'hidden',
  },
  wideSheet: { borderRadius: radii.sheet, marginBottom: spacing.screen },
  listSheet: { height: 620 },
  header: {
    justifyContent: 'space-between',
    paddingLeft: 20,
    paddingRight: 10,
    paddingTop: 14,
    paddingBottom: 4,
  },
  content: {
    paddingHorizontal: 20,
    paddingTop: 4,
    paddingBottom: spacing.screen,
    gap: spacing.gap,
  },
  footer: { paddingHorizontal: 20, paddingTop: 4, paddingBottom: spacing.screen },
});
