import type { Point } from './mapProjection';

/** One SVG path for each color, because each SVG element is a view. A radius of 0 draws nothing. */
export function buildCirclePaths<Circle extends Point & { color: string }>(
  circles: readonly Circle[],
  getRadius: (circle: Circle) => number,
): [color: string, path: string][] {
  const paths = new Map<string, string>();
  for (const circle of circles) {
    const { x, y, color } = circle;
    const radius = getRadius(circle);
    if (radius === 0) continue;
    const arc = `a${radius} ${radius} 0 0 0`;
    const outline = `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
    paths.set(color, (paths.get(color) ?? '') + outline);
  }
  return [...paths];
}
