import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import type { SortableGridProps } from 'react-native-sortables';

function Grid<Item>({ data, keyExtractor, renderItem }: SortableGridProps<Item>): ReactElement {
  return (
    <View>
      {data.map((item, index) => (
        <Fragment key={keyExtractor?.(item)}>{renderItem({ item, index })}</Fragment>
      ))}
    </View>
  );
}

/** Replaces react-native-sortables in Jest, where views have no native tags or layout. Playwright tests dragging. */
export const sortablesMock = { Grid, Handle: View };
