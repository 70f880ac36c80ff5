import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Text } from './Text';

/** The title and explanation of a dialog or an empty state. */
export function CenteredMessage({ title, message }: { title: string; message?: string }): ReactElement {
  return (
    <View style={styles.container}>
      <Text role="heading" variant="cardTitle" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, width: '100%', maxWidth: 310 },
});
