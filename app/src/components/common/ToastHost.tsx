import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useIsTopLayer } from '@hooks/useIsTopLayer';
import { useTheme } from '@theme/useTheme';
import { presentLatestToast } from '@utils/showToast';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';

const HEADER_HEIGHT = 68;

function ToastMessage({
  text,
  tone,
}: {
  text: string | undefined;
  tone: 'green' | 'red';
}): ReactElement {
  const { tones } = useTheme();
  return (
    <Card isElevated edgeTone={tone} style={styles.toast}>
      <Icon name={tone === 'green' ? 'check-circle' : 'alert-circle'} color={tones[tone].text} />
      <AppText role={tone === 'green' ? 'status' : 'alert'} variant="strong">
        {text}
      </AppText>
    </Card>
  );
}

const toastConfig: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && <ToastMessage text={text1} tone="green" />,
  error: ({ text1, isVisible }) => isVisible && <ToastMessage text={text1} tone="red" />,
};

/** A toast never takes a press away from the control under it. */
export function ToastHost(): ReactElement | null {
  const insets = useSafeAreaInsets();
  const isTopLayer = useIsTopLayer();

  useEffect(() => {
    if (isTopLayer) presentLatestToast();
  }, [isTopLayer]);

  if (!isTopLayer) return null;
  return (
    <View style={styles.host}>
      <Toast config={toastConfig} topOffset={insets.top + HEADER_HEIGHT} swipeable={false} />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '92%',
    paddingVertical: 12,
    pointerEvents: 'none',
  },
});
