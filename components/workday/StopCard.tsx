import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, useIsShort } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { Stop } from '@/types/api.gen';

import { StopMap } from './StopMap';

const MAP_HEIGHT = 116;

/** A card with a map of `stop` above `children`. A short window omits the map, so that the buttons stay visible. */
export function StopCard({ stop, children }: { stop: Stop; children: ReactNode }): ReactElement {
  const isShort = useIsShort();
  return (
    <Card padded={false}>
      {!isShort && <StopMap stop={stop} height={MAP_HEIGHT} />}
      <View style={styles.body}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.lg },
});
