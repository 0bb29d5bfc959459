import { expect, test } from 'vitest';
import { createServerUrlSchema } from './serverUrlSchema';

test.each([
  ' Gatefold.Example.com ',
  'https://gatefold.example.com/',
  'gatefold.example.com/join?code=A',
])('reduces %j to its origin', text => {
  expect(createServerUrlSchema(false).parse(text)).toBe('https://gatefold.example.com');
});

test('accepts http in a debug build only', () => {
  expect(createServerUrlSchema(true).parse('http://localhost:3000')).toBe('http://localhost:3000');
  expect(
    createServerUrlSchema(false).safeParse('HTTP://localhost:3000').error.issues,
  ).toMatchObject([{ params: { code: 'insecure_server_url' } }]);
});

test.each(['', 'two words', 'ftp://example.com', 'https://user@example.com'])(
  'rejects %j',
  text => {
    expect(createServerUrlSchema(true).safeParse(text).success).toBe(false);
  },
);
