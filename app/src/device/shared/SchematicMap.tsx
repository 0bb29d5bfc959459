import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Polyline, Text } from 'react-native-svg';
import type { MapViewProps } from '../viewTypes';
import { buildCirclePaths } from './circlePaths';
import { positionLabels } from './mapLabels';
import { createMapProjection, selectScaleLength, type Size } from './mapProjection';

const GRID_SPACING_PX = 32;
const SCALE_BAR_MAXIMUM_PX = 80;
const PIN_OUTLINE = { stroke: 'white', strokeWidth: 2.5 };

function buildGridPath({ width, height }: Size): string {
  const listOffsets = (length: number): number[] =>
    Array.from({ length: length / GRID_SPACING_PX }, (_, index) => (index + 1) * GRID_SPACING_PX);
  return [
    ...listOffsets(width).map(x => `M${x} 0V${height}`),
    ...listOffsets(height).map(y => `M0 ${y}H${width}`),
  ].join('');
}

/** A north-up map of pins, radii and a scale bar. It contacts no tile service. */
export function SchematicMap({
  markers,
  path = [],
  onPressCoordinates,
  accessibilityLabel,
  appearance,
}: MapViewProps): ReactElement {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const { metersPerPixel, projectCoordinates, unprojectPoint } = createMapProjection(
    [...markers, ...path],
    size,
  );
  const scaleM = selectScaleLength(SCALE_BAR_MAXIMUM_PX * metersPerPixel);
  const textProps = { fontFamily: appearance.fontFamily, fontSize: 11, fill: appearance.textColor };
  const pins = markers.map(marker => ({ ...marker, ...projectCoordinates(marker) }));

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={[styles.map, { backgroundColor: appearance.backgroundColor }]}
      onLayout={event => setSize(event.nativeEvent.layout)}
      // With no marker the map has no reference position, so a press has no coordinates.
      onStartShouldSetResponder={() => Boolean(onPressCoordinates) && markers.length > 0}
      onResponderRelease={({ nativeEvent }) =>
        onPressCoordinates?.(unprojectPoint({ x: nativeEvent.locationX, y: nativeEvent.locationY }))
      }
    >
      {size.width > 0 && (
        <Svg width={size.width} height={size.height} style={styles.drawing}>
          <Path d={buildGridPath(size)} stroke={appearance.gridColor} />
          {path.length > 1 && (
            <Polyline
              points={path
                .map(projectCoordinates)
                .map(({ x, y }) => `${x},${y}`)
                .join(' ')}
              fill="none"
              stroke={appearance.textColor}
              strokeOpacity={0.45}
              strokeWidth={2}
              strokeDasharray="5 5"
            />
          )}
          {buildCirclePaths(pins, ({ radiusM = 0 }) => radiusM / metersPerPixel).map(
            ([color, circles]) => (
              <Path key={color} d={circles} fill={color} opacity={0.16} />
            ),
          )}
          {buildCirclePaths(pins, ({ badge }) => (badge ? 0 : 8)).map(([color, circles]) => (
            <Path key={color} {...PIN_OUTLINE} d={circles} fill={color} />
          ))}
          {pins
            .filter(pin => pin.badge)
            .map(({ id, x, y, color, badge }) => (
              <Fragment key={id}>
                <Circle {...PIN_OUTLINE} cx={x} cy={y} r={11} fill={color} />
                <Text {...textProps} x={x} y={y + 4} fill="white" textAnchor="middle">
                  {badge}
                </Text>
              </Fragment>
            ))}
          {positionLabels(pins, size).map(({ id, x, y, label }) => (
            <Text key={id} {...textProps} x={x} y={y} textAnchor="middle">
              {label}
            </Text>
          ))}
          <Path
            d={`M${size.width - 12} ${size.height - 10}h${-scaleM / metersPerPixel}`}
            stroke={appearance.textColor}
            strokeWidth={2}
          />
          <Text {...textProps} x={size.width - 12} y={size.height - 16} textAnchor="end">
            {scaleM >= 1000 ? `${scaleM / 1000} km` : `${scaleM} m`}
          </Text>
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  drawing: { position: 'absolute', pointerEvents: 'none' },
});
