import { expect, test } from 'vitest';
import { buildCirclePaths } from './circlePaths';

test('joins the circles of each color, and omits those without a radius', () => {
  const circles = [
    { x: 10, y: 20, radius: 5, color: 'navy' },
    { x: 30, y: 30, radius: 0, color: 'gold' },
    { x: 8, y: 9, radius: 1, color: 'red' },
    { x: 40, y: 50, radius: 2, color: 'navy' },
  ];
  expect(buildCirclePaths(circles, circle => circle.radius)).toEqual([
    ['navy', 'M5 20a5 5 0 0 0 10 0a5 5 0 0 0 -10 0zM38 50a2 2 0 0 0 4 0a2 2 0 0 0 -4 0z'],
    ['red', 'M7 9a1 1 0 0 0 2 0a1 1 0 0 0 -2 0z'],
  ]);
});
