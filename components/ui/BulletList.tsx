import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  check: { icon: 'checkmark-circle', iconColor: 'success', textColor: 'text' },
  checkOnBrand: { icon: 'checkmark-circle', iconColor: 'onBrand', textColor: 'onBrand' },
  cross: { icon: 'close-circle', iconColor: 'danger', textColor: 'text' },
} as const;

interface BulletListProps {
  items: string[];
  variant?: keyof typeof VARIANTS;
}

export function BulletList({ items, variant = 'check' }: BulletListProps): ReactElement {
  const { icon, iconColor, textColor } = VARIANTS[variant];
  return (
    <View style={styles.list}>
      {items.map((item) => (
        <View key={item} style={styles.item}>
          <Icon name={icon} color={iconColor} />
          <Text color={textColor} style={styles.text}>
            {item}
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
