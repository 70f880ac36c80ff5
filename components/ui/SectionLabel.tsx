import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import type { Action } from './action';
import { Button } from './Button';
import { Text } from './Text';

interface SectionLabelProps {
  children: ReactNode;
  action?: Action;
}

export function SectionLabel({ children, action }: SectionLabelProps): ReactElement {
  return (
    <View style={styles.container}>
      <Text role="heading" variant="overline" color="textSecondary" style={styles.label}>
        {children}
      </Text>
      {action && <Button variant="text" size="small" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap, marginTop: spacing.sm },
  label: { flex: 1 },
  // Keeps the height of the label's line, and aligns the button's text with the edge of the rows below it.
  action: { marginVertical: -spacing.gap, marginRight: -spacing.gap },
});
