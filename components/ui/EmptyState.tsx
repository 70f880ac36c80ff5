import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/constants/theme';

import type { Action } from './action';
import { Button } from './Button';
import { CenteredMessage } from './CenteredMessage';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { useIsShort } from './useIsShort';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactElement {
  const isShort = useIsShort();
  return (
    <View style={[styles.container, isShort && styles.compact]}>
      <IconTile isRound icon={icon} tone={tone} size={isShort ? 56 : 76} />
      <CenteredMessage title={title} message={message} />
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

interface ErrorStateProps {
  message: string;
  onRetry: () => void;
}

/** Replaces content that failed to load and has no cached copy. */
export function ErrorState({ message, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation('ui');
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="danger"
      title={t('loadFailed')}
      message={message}
      action={{ label: t('retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg, padding: spacing.lg },
  compact: { gap: spacing.gap, paddingVertical: spacing.sm },
  action: { paddingHorizontal: spacing.xl },
});
