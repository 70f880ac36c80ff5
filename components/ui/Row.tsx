import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, spacing } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/useIsNarrow';

import { Caption } from './Caption';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps extends Pick<TouchableProps, 'role' | 'aria-label' | 'aria-checked' | 'disabled'> {
  title: string;
  caption?: string;
  titleColor?: ColorName;
  /** Rendered at the end of the title's line, which leaves the full width to the caption and `children`. */
  titleAccessory?: ReactNode;
  /** Rendered at the end of the row, or as its `titleAccessory` in a narrow window. */
  badge?: ReactNode;
  /** The line limit of the caption. 0 removes it. */
  captionLineCount?: number;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a row with `onPress` and neither `trailing` nor `badge`. */
  showChevron?: boolean;
  /** Rendered below the caption. */
  children?: ReactNode;
}

/** A list row without side padding, which comes from its `RowGroup`, `GroupedList` or sheet. */
export function Row({
  title,
  caption,
  titleColor,
  titleAccessory,
  badge,
  captionLineCount = 3,
  leading,
  trailing,
  onPress,
  showChevron = onPress !== undefined && !trailing && !badge,
  children,
  ...controlProps
}: RowProps): ReactElement {
  const isNarrow = useIsNarrow();
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text variant="rowTitle" color={titleColor} numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          {titleAccessory}
          {isNarrow && badge}
        </View>
        {caption ? <Caption numberOfLines={captionLineCount}>{caption}</Caption> : null}
        {children}
      </View>
      {!isNarrow && badge}
      {trailing}
      {showChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable onPress={() => onPress()} style={styles.row} {...controlProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap, minHeight: 56, paddingVertical: 11 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  texts: { flex: 1, gap: 1 },
});
