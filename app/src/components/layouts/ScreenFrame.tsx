import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsTabScreen } from '@hooks/useIsTabScreen';
import { useLocalization } from '@hooks/useLocalization';
import { useAppSelector } from '@store/useAppSelector';
import { readableWidth, spacing } from '@theme/layout';
import { getBackgroundStyle } from '@theme/staticStyles';
import { useTheme } from '@theme/useTheme';
import { AppText } from '../common/AppText';
import { Column } from '../common/Stack';

type ScreenFrameProps = { header: ReactNode; footer?: ReactNode; children: ReactNode };

/** A header, content that does not scroll by itself, and a fixed footer above the keyboard. */
export function ScreenFrame({ header, footer, children }: ScreenFrameProps): ReactElement {
  const { t } = useLocalization();
  const { colors, tones } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = useIsTabScreen() ? 0 : insets.bottom;
  const isOnline = useAppSelector(state => state.connection.isOnline);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.screen, getBackgroundStyle(colors.background)]}
    >
      {header}
      {!isOnline && (
        <AppText
          role="status"
          variant="strongCaption"
          tone="gold"
          align="center"
          style={[styles.offline, { backgroundColor: tones.gold.tint }]}
        >
          {t('common.offline')}
        </AppText>
      )}
      <View style={styles.screen}>{children}</View>
      <View
        style={{ paddingBottom: bottomInset, backgroundColor: footer ? colors.surface : undefined }}
      >
        {footer ? (
          <Column gap={spacing.small} style={styles.footer}>
            {footer}
          </Column>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  offline: { padding: 6, flexShrink: 0 },
  footer: { ...readableWidth, paddingHorizontal: spacing.screen, paddingVertical: spacing.gap },
});
