import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapMarker, MapViewProps } from '@device/viewTypes';
import { useRuntime } from '@services/RuntimeContext';
import { gradients, type Tone } from '@theme/colors';
import { radii } from '@theme/layout';
import { fontFamilies } from '@theme/typography';
import { useTheme } from '@theme/useTheme';
import { Notice } from './Notice';

export type MapPin = Omit<MapMarker, 'color'> & { tone: Tone };

type MapPanelProps = Omit<MapViewProps, 'appearance' | 'markers'> & {
  pins: readonly MapPin[];
  height?: number;
  /** Shown over the map while it has no pin. */
  emptyMessage?: string;
};

export function MapPanel({
  pins,
  height = 180,
  emptyMessage,
  ...props
}: MapPanelProps): ReactElement {
  const { MapView } = useRuntime().device;
  const { isDark, colors, tones } = useTheme();
  // A pin's badge is white, which needs the darker gold.
  const markers = pins.map(({ tone, ...pin }) => ({
    ...pin,
    color: tone === 'gold' ? gradients.gold[2] : tones[tone].solid,
  }));
  return (
    <View style={[styles.panel, { height }]}>
      <MapView
        {...props}
        markers={markers}
        appearance={{
          isDark,
          backgroundColor: tones.navy.tint,
          gridColor: isDark ? colors.surface : colors.background,
          textColor: colors.text,
          fontFamily: fontFamilies.bold,
        }}
      />
      {pins.length === 0 && emptyMessage ? (
        <View style={styles.emptyMessage}>
          <Notice icon="map-marker-plus-outline" message={emptyMessage} />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: radii.button, overflow: 'hidden' },
  emptyMessage: {
    position: 'absolute',
    inset: 0,
    padding: 24,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
