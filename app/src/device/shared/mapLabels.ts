import type { Point, Size } from './mapProjection';

const SCALE_BAR_HEIGHT_PX = 26;
const EDGE_MARGIN_PX = 6;
export const LABEL_HEIGHT_PX = 12;

/** An estimate, because SVG text cannot be measured before it is drawn. */
export const CHARACTER_WIDTH_PX = 6.2;

type MapLabel = Point & { id: string; label: string };

const getHalfWidth = (label: string): number => (label.length * CHARACTER_WIDTH_PX) / 2;

function areOverlapping(first: MapLabel, second: MapLabel): boolean {
  return (
    Math.abs(first.y - second.y) < LABEL_HEIGHT_PX &&
    Math.abs(first.x - second.x) < getHalfWidth(first.label) + getHalfWidth(second.label)
  );
}

/**
 * Centers each label under its pin, or else above it, inside the map and clear of the scale bar. A
 * label that would cover an earlier one in both positions is omitted.
 */
export function positionLabels(
  pins: readonly (Point & { id: string; label?: string })[],
  { width, height }: Size,
): MapLabel[] {
  const labels: MapLabel[] = [];
  for (const { id, label, ...pin } of pins) {
    if (!label) continue;
    const marginPx = getHalfWidth(label) + EDGE_MARGIN_PX;
    const x = Math.max(marginPx, Math.min(pin.x, width - marginPx));
    const freePosition = [pin.y + 25, pin.y - 16]
      .filter(y => y <= height - SCALE_BAR_HEIGHT_PX)
      .map(y => ({ id, label, x, y }))
      .find(position => !labels.some(other => areOverlapping(position, other)));
    if (freePosition) labels.push(freePosition);
  }
  return labels;
}
