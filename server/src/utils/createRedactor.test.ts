import { expect, test } from 'vitest';
import { createRedactor } from './createRedactor';

const PERSON = { fullName: 'José Peña', email: 'jose+1@example.com', phone: '+525512345678' };

test.each([
  'José Peña',
  'JOSE  pena',
  'José\nPeña',
  'Jose+1@Example.com',
  '+52 55 1234 5678',
  '(55) 1234-5678',
])('removes %j', text => {
  expect(createRedactor(PERSON)(`Avisó ${text}.`)).toBe('Avisó ….');
});

test.each([
  [PERSON, 'José Peñalosa, 55 1234 56789'],
  [{ fullName: '.*', phone: '12' }, 'Replace 12 lamps'],
  [{ fullName: '\u0301' }, 'Replace the lamps.'],
])('with %j, keeps %j', (identifiers, text) => {
  expect(createRedactor(identifiers)(text)).toBe(text);
});

test('removes a name from a script that has no spaces', () => {
  expect(createRedactor({ fullName: '王伟' })('请联系王伟先生')).toBe('请联系…先生');
});
