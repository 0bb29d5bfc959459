import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createMapProjection, selectScaleLength } from './mapProjection';

const size = { width: 320, height: 200 };
const offset = fc.double({ min: -0.02, max: 0.02, noNaN: true });

test('projects every position into the view and back to itself', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(offset, offset), { minLength: 1 }), offsets => {
      const positions = offsets.map(([lat, lng]) => ({ lat: 19.4 + lat, lng: -99.1 + lng }));
      const projection = createMapProjection(positions, size);
      for (const position of positions) {
        const point = projection.projectCoordinates(position);
        expect(point.x > 0 && point.x < size.width).toBe(true);
        expect(point.y > 0 && point.y < size.height).toBe(true);
        expect(projection.unprojectPoint(point).lat).toBeCloseTo(position.lat, 8);
        expect(projection.unprojectPoint(point).lng).toBeCloseTo(position.lng, 8);
      }
    }),
    { seed: 1 },
  );
});

test('keeps positions on both sides of the antimeridian adjacent', () => {
  const positions = [
    { lat: 0, lng: 179.9995 },
    { lat: 0, lng: -179.9995 },
  ];
  expect(createMapProjection(positions, size).metersPerPixel).toBeLessThan(1);
});

test.each([
  [19, 10],
  [49, 20],
  [730, 500],
])('selects a scale of at most %d m as %d m', (maximumM, expected) => {
  expect(selectScaleLength(maximumM)).toBe(expected);
});
