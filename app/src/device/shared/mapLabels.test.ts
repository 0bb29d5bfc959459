import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CHARACTER_WIDTH_PX, LABEL_HEIGHT_PX, positionLabels } from './mapLabels';

const size = { width: 320, height: 200 };

test('labels coincident pins below and above, and omits a third label', () => {
  const pins = ['Ana', 'Luis', 'Marta'].map(label => ({ id: label, label, x: 160, y: 100 }));
  expect(positionLabels(pins, size)).toMatchObject([
    { label: 'Ana', x: 160, y: 125 },
    { label: 'Luis', x: 160, y: 84 },
  ]);
});

test('always labels the first pin, and overlaps no two labels', () => {
  const pin = fc.record({
    x: fc.integer({ min: 10, max: 310 }),
    y: fc.integer({ min: 30, max: 180 }),
    label: fc.string({ minLength: 1, maxLength: 30 }),
  });
  fc.assert(
    fc.property(fc.array(pin, { minLength: 1, maxLength: 50 }), pins => {
      const labels = positionLabels(
        pins.map((pin, index) => ({ ...pin, id: String(index) })),
        size,
      );
      expect(labels[0].id).toBe('0');
      const boxes = labels.map(({ x, y, label }) => {
        const halfWidth = (label.length * CHARACTER_WIDTH_PX) / 2 - 1e-6;
        return { left: x - halfWidth, right: x + halfWidth, top: y - LABEL_HEIGHT_PX, bottom: y };
      });
      for (const { left, right, top, bottom } of boxes)
        expect(
          boxes.filter(
            box => box.left < right && left < box.right && box.top < bottom && top < box.bottom,
          ),
        ).toHaveLength(1);
    }),
    { seed: 1 },
  );
});
