import type { ReactNode } from 'react';
import { Platform, Text } from 'react-native';

/** A unit label or a plate, such as A-3, 12-B or ABC-123. */
const HYPHENATED_LABEL = /\b(\w{1,4}-\d\w{0,3}|\w{0,3}\d-\w{1,4})\b/;
const WORD_JOINER = '\u2060';

/** Keeps each hyphenated label in `content` on one line. Text that can be copied keeps its characters. */
export function preventLabelBreaks(content: ReactNode, isSelectable = false): ReactNode {
  if (typeof content !== 'string' || !content.includes('-')) return content;
  // A phone follows UAX #14, which allows no break between a hyphen and a digit.
  if (Platform.OS !== 'web')
    return isSelectable ? content : content.replace(/\d-(?=[A-Z])/g, `$&${WORD_JOINER}`);

  // A browser renders a nested single-line `Text` as a span that does not wrap.
  return content.split(HYPHENATED_LABEL).map((part, index) =>
    index % 2 === 1 && part !== content ? (
      <Text key={index} numberOfLines={1}>
        {part}
      </Text>
    ) : (
      part
    ),
  );
}
