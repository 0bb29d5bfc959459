import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, LoadingIndicator, Notice } from '@components/common';
import { useDevicePermission } from '@hooks/useDevicePermission';
import { useLocalization } from '@hooks/useLocalization';
import { useRuntime } from '@services/RuntimeContext';
import { brandColors } from '@theme/colors';
import { radii } from '@theme/layout';
import { BottomSheet } from './BottomSheet';

type ScannerSheetProps = {
  title: string;
  /** Called once, after `onClose`, with the text of the first code that the camera reads. */
  onScan(text: string): void;
  onClose(): void;
};

/** Asks for the camera and reads one QR code. Open while it is mounted. */
export function ScannerSheet({ title, onScan, onClose }: ScannerSheetProps): ReactElement {
  const { t } = useLocalization();
  const { CodeScanner, feedback } = useRuntime().device;
  const { status, isDenied, requestPermission, fixPermission } = useDevicePermission('camera');
  const [isUnavailable, setIsUnavailable] = useState(false);
  const hasScanned = useRef(false);

  const requestCamera = useEffectEvent(requestPermission);
  useEffect(() => void requestCamera(), []);

  // The camera reports a code on every frame that shows it.
  function handleScan(text: string): void {
    if (hasScanned.current) return;
    hasScanned.current = true;
    feedback.vibrate();
    onClose();
    onScan(text);
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      {status === undefined && <LoadingIndicator />}
      {status === 'granted' && !isUnavailable && (
        <>
          <View style={styles.preview}>
            <CodeScanner onScan={handleScan} onUnavailable={() => setIsUnavailable(true)} />
          </View>
          <AppText tone="secondary" align="center">
            {t('gate.scanner.hint')}
          </AppText>
        </>
      )}
      {(status === 'unsupported' || isUnavailable) && (
        <Notice tone="gold" message={t('gate.scanner.unavailable')} />
      )}
      {isDenied && (
        <Notice
          tone="gold"
          message={t('gate.scanner.denied')}
          action={{
            label: t('gate.scanner.allow'),
            onPress: () => void fixPermission(),
          }}
        />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  preview: {
    height: 300,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: brandColors.navy,
  },
});
