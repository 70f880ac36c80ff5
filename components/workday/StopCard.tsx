import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { Stop } from '@/types/api.gen';

import { StopMap } from './StopMap';

const MAP_HEIGHT = 116;
const MIN_WINDOW_HEIGHT_WITH_MAP = 760;

/** A card with a map of `stop` above `children`. A short window omits the map, so that the buttons stay visible. */
export function StopCard({ stop, children }: { stop: Stop; children: ReactNode }): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  return (
    <Card padded={false}>
      {height / fontScale >= MIN_WINDOW_HEIGHT_WITH_MAP && <StopMap stop={stop} height={MAP_HEIGHT} />}
      <View style={styles.body}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.lg },
});
