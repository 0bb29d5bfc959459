import { expect, test } from 'vitest';
import { parseCoordinateText } from './coordinateText';

test.each([
  '19.4326, -99.1332',
  '19.4326,-99.1332',
  ' (19.4326°, −99.1332°) ',
  '19.4326 -99.1332',
  '19,4326, -99,1332',
  '19,4326; -99,1332',
])('parses "%s"', text => {
  expect(parseCoordinateText(text)).toEqual({ lat: 19.4326, lng: -99.1332 });
});

test.each(['', '19.4326', '19.4326, ', 'Main gate', '1, 2, 3'])('returns NaN for "%s"', text => {
  expect(parseCoordinateText(text)).toEqual({ lat: NaN, lng: NaN });
});
