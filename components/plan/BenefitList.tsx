import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components/ui';

interface BenefitListProps {
  benefits: string[];
  /** Draws in white, for a gradient background. */
  isOnBrand?: boolean;
}

export function BenefitList({ benefits, isOnBrand = false }: BenefitListProps): ReactElement {
  return (
    <View style={styles.list}>
      {benefits.map((benefit) => (
        <View key={benefit} style={styles.item}>
          <Icon name="checkmark-circle" color={isOnBrand ? 'onBrand' : 'success'} />
          <Text color={isOnBrand ? 'onBrand' : 'text'} style={styles.text}>
            {benefit}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 9 },
  item: { flexDirection: 'row', gap: 10 },
  text: { flex: 1 },
});
