import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@components/buttons';
import { AppText, Row } from '@components/common';
import { useLocalization } from '@hooks/useLocalization';
import { darkTheme } from '@theme/colors';
import { spacing } from '@theme/layout';
import { ThemeContext } from '@theme/useTheme';
import { AppModal } from '../modals/AppModal';

type FullScreenModalProps = {
  title: string;
  footer: ReactNode;
  onClose(): void;
  children: ReactNode;
};

/** Dark in both themes. On Android, gestures inside a modal need a root view of their own. */
export function FullScreenModal({
  title,
  footer,
  onClose,
  children,
}: FullScreenModalProps): ReactElement {
  const { t } = useLocalization();
  const insets = useSafeAreaInsets();
  return (
    <AppModal title={title} onClose={onClose}>
      <ThemeContext value={darkTheme}>
        <GestureHandlerRootView
          style={[styles.root, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
        >
          <Row style={styles.header}>
            <AppText role="heading" aria-live="polite" variant="header">
              {title}
            </AppText>
            <IconButton variant="header" icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          <View style={styles.content}>{children}</View>
          <Row gap={24} style={styles.footer}>
            {footer}
          </Row>
        </GestureHandlerRootView>
      </ThemeContext>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: darkTheme.colors.background },
  header: { padding: spacing.screen, justifyContent: 'space-between' },
  content: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  footer: { padding: spacing.screen, justifyContent: 'center' },
});
