import { expect, test } from 'vitest';
import { redactPersonalData } from './redactPersonalData';

test.each([
  'ana@example.com',
  'https://example.com/passes?search=Ana',
  '"María Gómez"',
  'K7MP4XQ9',
  '0198f6a2-7c1e-7d30-a4f2-5b1c9e8d7a60',
  '-99.13321',
  '+52 55 1234 5678',
])('redacts %s', value => {
  expect(redactPersonalData(`Invalid value ${value} in request`)).toBe(
    'Invalid value [redacted] in request',
  );
});

test('keeps a message that holds no personal data', () => {
  const message = "Cannot read property 'organization' of undefined (status 500)";
  expect(redactPersonalData(message)).toBe(message);
});
