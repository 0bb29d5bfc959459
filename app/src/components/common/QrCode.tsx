import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { brandColors } from '@theme/colors';
import { radii } from '@theme/layout';

type QrCodeProps = { value: string; accessibilityLabel: string; size?: number };

/** Dark on white in both themes, which every scanner reads. */
export function QrCode({ value, accessibilityLabel, size = 156 }: QrCodeProps): ReactElement {
  return (
    <View accessible role="img" aria-label={accessibilityLabel} style={styles.tile}>
      <QRCode
        value={value}
        size={size}
        color={brandColors.navy}
        backgroundColor={brandColors.white}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignSelf: 'center',
    padding: 20,
    borderRadius: radii.card,
    backgroundColor: brandColors.white,
  },
});
