import type { Coordinates } from '@gatefold/contract';

export type Point = { x: number; y: number };
export type Size = { width: number; height: number };

export type MapProjection = {
  metersPerPixel: number;
  projectCoordinates(coordinates: Coordinates): Point;
  unprojectPoint(point: Point): Coordinates;
};

const METERS_PER_LATITUDE_DEGREE = 111_195;
const MINIMUM_SPAN_M = 120;
const PADDING_PX = 28;

const wrapLongitude = (degrees: number): number => ((degrees + 540) % 360) - 180;

/** An equirectangular projection that fits every position, with its radius, into `size`. */
export function createMapProjection(
  positions: readonly (Coordinates & { radiusM?: number })[],
  size: Size,
): MapProjection {
  const origin = positions[0] ?? { lat: 0, lng: 0 };
  const metersPerLongitudeDegree =
    METERS_PER_LATITUDE_DEGREE * Math.max(0.01, Math.cos((origin.lat * Math.PI) / 180));
  const convertToMeters = ({ lat, lng }: Coordinates): Point => ({
    x: wrapLongitude(lng - origin.lng) * metersPerLongitudeDegree,
    y: (origin.lat - lat) * METERS_PER_LATITUDE_DEGREE,
  });

  const bounds = { left: 0, right: 0, top: 0, bottom: 0 };
  for (const { radiusM = 0, ...coordinates } of positions) {
    const { x, y } = convertToMeters(coordinates);
    bounds.left = Math.min(bounds.left, x - radiusM);
    bounds.right = Math.max(bounds.right, x + radiusM);
    bounds.top = Math.min(bounds.top, y - radiusM);
    bounds.bottom = Math.max(bounds.bottom, y + radiusM);
  }

  const calculateScale = (spanM: number, lengthPx: number): number =>
    Math.max(spanM, MINIMUM_SPAN_M) / Math.max(1, lengthPx - 2 * PADDING_PX);
  const metersPerPixel = Math.max(
    calculateScale(bounds.right - bounds.left, size.width),
    calculateScale(bounds.bottom - bounds.top, size.height),
  );
  const offset = {
    x: size.width / 2 - (bounds.left + bounds.right) / 2 / metersPerPixel,
    y: size.height / 2 - (bounds.top + bounds.bottom) / 2 / metersPerPixel,
  };

  return {
    metersPerPixel,
    projectCoordinates(coordinates) {
      const { x, y } = convertToMeters(coordinates);
      return { x: offset.x + x / metersPerPixel, y: offset.y + y / metersPerPixel };
    },
    unprojectPoint: ({ x, y }) => ({
      lat: origin.lat - ((y - offset.y) * metersPerPixel) / METERS_PER_LATITUDE_DEGREE,
      lng: wrapLongitude(origin.lng + ((x - offset.x) * metersPerPixel) / metersPerLongitudeDegree),
    }),
  };
}

/** The largest of 1, 2 or 5 times a power of ten that does not exceed `maximumM`. */
export function selectScaleLength(maximumM: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(maximumM));
  return ([5, 2].find(factor => factor * magnitude <= maximumM) ?? 1) * magnitude;
}
