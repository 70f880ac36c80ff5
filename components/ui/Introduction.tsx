import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Text } from './Text';

/** The heading and sentence at the top of a screen's content. */
export function Introduction({ heading, message }: { heading: string; message?: string }): ReactElement {
  return (
    <View style={styles.container}>
      <Text role="heading" variant="cardTitle">
        {heading}
      </Text>
      {message ? <Text color="textSecondary">{message}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingVertical: spacing.sm },
});
