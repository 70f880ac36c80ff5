import { type ReactElement, type ReactNode, useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { SectionLabel } from './SectionLabel';
import { useBottomInset } from './useBottomInset';
import { type RefreshProps, useRefreshControl } from './useRefreshControl';

export interface ListSection<Item> {
  key: string;
  title?: string;
  data: readonly Item[];
}

interface GroupedListProps<Item> extends RefreshProps {
  /** A section without items is omitted. */
  sections: readonly ListSection<Item>[];
  renderRow: (item: Item, index: number) => ReactNode;
  getKey: (item: Item) => string;
  header?: ReactNode;
  footer?: ReactNode;
  /** Shown when no section has an item. */
  empty?: ReactNode;
  onEndReached?: () => void;
}

interface ListEntry<Item> {
  item: Item;
  index: number;
  section: ListSection<Item>;
}

/** A virtualized list that draws the rows of each section as one card. */
export function GroupedList<Item>(props: GroupedListProps<Item>): ReactElement {
  const { sections, renderRow, getKey, header, footer, empty, onEndReached } = props;
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(props);
  const entries = useMemo(
    () => sections.flatMap((section) => section.data.map((item, index) => ({ item, index, section }))),
    [sections],
  );

  function renderEntry({ item, index, section }: ListEntry<Item>): ReactElement {
    const isFirst = index === 0;
    const isLast = index === section.data.length - 1;
    return (
      <>
        {isFirst && section.title ? (
          <View style={styles.block}>
            <SectionLabel>{section.title}</SectionLabel>
          </View>
        ) : null}
        <View
          style={[
            styles.row,
            { backgroundColor: colors.surface, borderColor: colors.border },
            isFirst && styles.firstRow,
            isLast && styles.lastRow,
          ]}
        >
          {!isFirst && <Divider />}
          {renderRow(item, index)}
        </View>
      </>
    );
  }

  return (
    <FlatList
      data={entries}
      keyExtractor={({ item, section }) => `${section.key}/${getKey(item)}`}
      renderItem={({ item }) => renderEntry(item)}
      ListHeaderComponent={header ? <View style={styles.block}>{header}</View> : undefined}
      ListFooterComponent={footer ? <View style={styles.block}>{footer}</View> : undefined}
      ListEmptyComponent={empty ? <View style={styles.empty}>{empty}</View> : undefined}
      initialNumToRender={14}
      // Android's default detaches what scrolls out of view, which reloads a map and blurs an input in `header`.
      removeClippedSubviews={false}
      onEndReached={onEndReached}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.xs }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingTop: spacing.lg },
  block: { gap: spacing.gap, paddingBottom: spacing.gap },
  empty: { flexGrow: 1, paddingBottom: spacing.gap },
  row: { paddingHorizontal: spacing.rowInset, borderLeftWidth: 1, borderRightWidth: 1 },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: {
    marginBottom: spacing.gap,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
