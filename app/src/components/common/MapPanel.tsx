import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapMarker, MapViewProps } from '@device/viewTypes';
import { useRuntime } from '@services/RuntimeContext';
import { gradients, type Tone } from '@theme/colors';
import { radii } from '@theme/layout';
import { fontFamilies } from '@theme/typography';
import { useTheme } from '@theme/useTheme';

export type MapPin = Omit<MapMarker, 'color'> & { tone: Tone };

type MapPanelProps = Omit<MapViewProps, 'appearance' | 'markers'> & {
  pins: readonly MapPin[];
  height?: number;
};

export function MapPanel({ pins, height = 180, ...props }: MapPanelProps): ReactElement {
  const { MapView } = useRuntime().device;
  const { isDark, colors, tones } = useTheme();
  // A pin's badge is white, which needs the darker gold.
  const markers = pins.map(({ tone, ...pin }) => ({
    ...pin,
    color: tone === 'gold' ? gradients.gold[2] : tones[tone].solid,
  }));
  return (
    <View style={[styles.panel, { height, borderColor: tones.navy.tint }]}>
      <MapView
        {...props}
        markers={markers}
        appearance={{
          isDark,
          backgroundColor: colors.background,
          gridColor: tones.navy.tint,
          textColor: colors.text,
          fontFamily: fontFamilies.bold,
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderWidth: 1, borderRadius: radii.button, overflow: 'hidden' },
});
