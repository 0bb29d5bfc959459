import type { Coordinates } from '@gatefold/contract';

/** Reads "19.4326, -99.1332", as map apps copy it, also with decimal commas. Other text gives NaN. */
export function parseCoordinateText(text: string): Coordinates {
  const normalizedText = text
    .replace(/[()°]/g, '')
    .replace(/\u2212/g, '-')
    .trim();
  const match =
    /^(-?\d+(?:\.\d+)?),(-?\d+(?:\.\d+)?)$/.exec(normalizedText) ??
    /^(-?\d+(?:[.,]\d+)?)(?:\s*;\s*|\s*,\s+|\s+)(-?\d+(?:[.,]\d+)?)$/.exec(normalizedText);
  const parseDegrees = (index: number): number => Number(match?.[index]?.replace(',', '.'));
  return { lat: parseDegrees(1), lng: parseDegrees(2) };
}

/** Six decimals locate a point to about 0.1 m. */
export function formatCoordinateText({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(6)}, ${lng.toFixed(6)}`;
}
