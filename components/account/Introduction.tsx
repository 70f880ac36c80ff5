import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { spacing } from '@/constants/theme';

/** The heading and sentence at the top of a screen's content. */
export function Introduction({ heading, message }: { heading: string; message?: string }): ReactElement {
  return (
    <View style={styles.container}>
      <Text variant="cardTitle">{heading}</Text>
      {message ? <Text color="textSecondary">{message}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingVertical: spacing.sm },
});
