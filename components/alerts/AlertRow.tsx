import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile, Row, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useTheme } from '@/hooks/useTheme';
import type { Alert } from '@/types/api.gen';

import { useAlertAppearance } from './useAlertAppearance';

interface AlertRowProps {
  alert: Alert;
  workerName: string;
  onPress: (alert: Alert) => void;
}

export const AlertRow = memo(function AlertRow({ alert, workerName, onPress }: AlertRowProps): ReactElement {
  const { t } = useTranslation('alerts');
  const { colors } = useTheme();
  const time = useFormatters().formatTime(alert.createdAt);
  const { icon, tone, title, caption } = useAlertAppearance(alert, workerName);
  const isUnread = alert.readAt === undefined;

  return (
    <Row
      title={title}
      caption={caption}
      aria-label={[title, caption, time, isUnread && t('unread')].filter(Boolean).join(', ')}
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={
        <View style={styles.trailing}>
          <Text variant="caption" color="textSecondary">
            {time}
          </Text>
          {isUnread && <View style={[styles.dot, { backgroundColor: colors.accent }]} />}
        </View>
      }
      onPress={() => onPress(alert)}
    />
  );
});

const styles = StyleSheet.create({
  trailing: { alignItems: 'flex-end', gap: spacing.xs },
  dot: { width: 8, height: 8, borderRadius: 4 },
});
