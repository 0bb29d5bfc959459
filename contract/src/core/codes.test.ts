import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatCode, generateCode, isValidCode, normalizeCode } from './codes';

test('generates codes without 0, O, 1 or I that survive formatting and lowercasing', () => {
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 8, maxLength: 8 }), bytes => {
      const code = generateCode(8, () => bytes);
      expect(code).toMatch(/^[2-9A-HJ-NP-Z]{8}$/);
      expect(isValidCode(code, 8)).toBe(true);
      expect(normalizeCode(formatCode(code).toLowerCase())).toBe(code);
    }),
    { seed: 1 },
  );
});

test.each(['k7mp 4xq9', 'K7MP-4XQ9', ' K7MP\u00a04XQ9\n', 'K7MP–4XQ9'])('normalizes %j', text => {
  expect(normalizeCode(text)).toBe('K7MP4XQ9');
});
