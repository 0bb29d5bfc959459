import type { Coordinates } from '@gatefold/contract';
import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import MapView, { Circle, Marker, Polyline, type LatLng, type Region } from 'react-native-maps';
import { createMapProjection, type Size } from '../shared/mapProjection';
import type { MapViewProps } from '../viewTypes';

const RADIUS_ALPHA_HEX = '29';

const convertCoordinates = ({ lat, lng }: Coordinates): LatLng => ({
  latitude: lat,
  longitude: lng,
});

const getRadiusFillColor = (color: string): string =>
  /^#[\da-f]{6}$/i.test(color) ? color + RADIUS_ALPHA_HEX : 'transparent';

function calculateRegion(positions: readonly Coordinates[], size: Size): Region {
  const projection = createMapProjection(positions, size);
  const center = projection.unprojectPoint({ x: size.width / 2, y: size.height / 2 });
  const northWest = projection.unprojectPoint({ x: 0, y: 0 });
  return {
    ...convertCoordinates(center),
    latitudeDelta: 2 * (northWest.lat - center.lat),
    longitudeDelta: 2 * ((center.lng - northWest.lng + 360) % 360),
  };
}

/** Google Maps on Android, Apple Maps on iOS. */
export function PlatformMap({
  markers,
  path = [],
  onPressCoordinates,
  accessibilityLabel,
  appearance,
}: MapViewProps): ReactElement {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const positions = [...markers, ...path];

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={[styles.map, { backgroundColor: appearance.backgroundColor }]}
      onLayout={event => setSize(event.nativeEvent.layout)}
    >
      {size.width > 0 && size.height > 0 && (
        <MapView
          // Google Maps reads the color scheme only when the view is created.
          key={String(appearance.isDark)}
          style={styles.map}
          region={positions.length > 0 ? calculateRegion(positions, size) : undefined}
          userInterfaceStyle={appearance.isDark ? 'dark' : 'light'}
          // A display-only map must not capture the drag of the list that contains it.
          scrollEnabled={Boolean(onPressCoordinates)}
          rotateEnabled={false}
          pitchEnabled={false}
          toolbarEnabled={false}
          onPress={({ nativeEvent: { coordinate } }) =>
            onPressCoordinates?.({ lat: coordinate.latitude, lng: coordinate.longitude })
          }
        >
          {path.length > 1 && (
            <Polyline
              coordinates={path.map(convertCoordinates)}
              strokeColor={appearance.textColor}
              strokeWidth={2}
            />
          )}
          {markers.map(({ id, color, label, badge, radiusM = 0, ...coordinates }) => (
            <Fragment key={`${id}:${color}`}>
              {radiusM > 0 && (
                <Circle
                  center={convertCoordinates(coordinates)}
                  radius={radiusM}
                  strokeColor={color}
                  fillColor={getRadiusFillColor(color)}
                />
              )}
              <Marker
                coordinate={convertCoordinates(coordinates)}
                title={label}
                anchor={{ x: 0.5, y: 0.5 }}
              >
                <View collapsable={false} style={[styles.pin, { backgroundColor: color }]}>
                  <Text
                    allowFontScaling={false}
                    style={[styles.badge, { fontFamily: appearance.fontFamily }]}
                  >
                    {badge}
                  </Text>
                </View>
              </Marker>
            </Fragment>
          ))}
        </MapView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  pin: {
    width: 26,
    height: 26,
    borderRadius: 13,
    borderWidth: 2.5,
    borderColor: 'white',
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: { color: 'white', fontSize: 11 },
});
