import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import type { Action } from './action';
import { Button } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface PermissionCardProps {
  icon: IconName;
  title: string;
  message: string;
  /** The remedy, such as opening the system settings. */
  action?: Action;
}

export function PermissionCard({ icon, title, message, action }: PermissionCardProps): ReactElement {
  return (
    <Card tone="warning">
      <View style={styles.summary}>
        <IconTile icon={icon} tone="warning" />
        <View accessible role="alert" aria-live="polite" style={styles.texts}>
          <Text variant="rowTitle">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {message}
          </Text>
        </View>
      </View>
      {action && <Button variant="secondary" size="small" {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: spacing.gap },
  texts: { flex: 1, gap: 2 },
});
