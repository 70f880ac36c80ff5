import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Text } from './Text';

const SEPARATOR = ' · ';
const NO_BREAK_SPACE = '\u00a0';
/** At the default text size. A longer phrase may be wider than its row, and would then break inside a word. */
const MAX_UNBROKEN_LENGTH = 22;

function keepPhrasesUnbroken(text: string, maxLength: number): string {
  if (!text.includes(SEPARATOR)) return text;
  return text
    .split(SEPARATOR)
    .map((phrase) => (phrase.length <= maxLength ? phrase.replaceAll(' ', NO_BREAK_SPACE) : phrase))
    .join(SEPARATOR);
}

/** The secondary text of a row. A result of `joinCaption` wraps between its phrases, not inside one. */
export function Caption({ children, numberOfLines }: { children: string; numberOfLines?: number }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Text variant="caption" color="textSecondary" numberOfLines={numberOfLines}>
      {keepPhrasesUnbroken(children, MAX_UNBROKEN_LENGTH / fontScale)}
    </Text>
  );
}
