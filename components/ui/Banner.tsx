import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, getTextTint, getToneFill, radii, sizes, spacing, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import type { Action } from './action';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { toneIcons } from './toneIcons';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
}

export function Banner({
  message,
  title,
  tone = 'warning',
  icon = toneIcons[tone],
  action,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(tone === 'danger' ? message : undefined);
  const fillColor = getToneFill(colors, tone);
  return (
    <View
      style={[styles.banner, { backgroundColor: getTextTint(fillColor), borderColor: applyOpacity(fillColor, 0.4) }]}
    >
      <Icon name={icon} color={tone} />
      <View style={styles.content}>
        <View accessible role="alert" aria-live="polite">
          {title ? (
            <Text variant="bodyStrong" color={tone}>
              {title}
            </Text>
          ) : null}
          <Text variant={title ? 'caption' : 'label'}>{message}</Text>
        </View>
        {action && (
          <Touchable aria-label={action.label} onPress={() => action.onPress()} style={styles.action}>
            <Text variant="bodyStrong" color={tone} style={styles.actionLabel}>
              {action.label}
            </Text>
            <Icon name={action.icon ?? 'arrow-forward'} size={16} color={tone} />
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: 10, padding: spacing.gap, borderRadius: radii.button, borderWidth: 1 },
  content: { flex: 1, justifyContent: 'center' },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    marginTop: -4,
    marginBottom: -11,
  },
  actionLabel: { flexShrink: 1 },
});
