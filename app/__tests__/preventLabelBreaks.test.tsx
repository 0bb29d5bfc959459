import { preventLabelBreaks } from '@components/common/preventLabelBreaks';

test('joins a unit label where a phone could break it, unless the text is selectable', () => {
  expect(preventLabelBreaks('A-3 and 12-B')).toBe('A-3 and 12-\u2060B');
  expect(preventLabelBreaks('A-3 and 12-B', true)).toBe('A-3 and 12-B');
});
