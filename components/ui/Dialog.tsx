import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing, type Tone } from '@/constants/theme';

import { Card } from './Card';
import { CenteredMessage } from './CenteredMessage';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Overlay } from './Overlay';

interface DialogProps {
  visible: boolean;
  onDismiss: () => void;
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** Buttons, which stay in view while a long message scrolls. */
  children?: ReactNode;
}

export function Dialog({ visible, onDismiss, title, message, icon, tone, children }: DialogProps): ReactElement | null {
  const { bottom } = useSafeAreaInsets();
  if (!visible) {
    return null;
  }
  return (
    <Overlay onDismiss={onDismiss} style={styles.overlay}>
      <Card
        role="dialog"
        aria-label={title}
        padded={false}
        style={[styles.card, { marginBottom: bottom + spacing.gap }]}
      >
        <ScrollView bounces={false} contentContainerStyle={styles.summary}>
          {icon && <IconTile isRound icon={icon} tone={tone} size={56} />}
          <CenteredMessage title={title} message={message} />
        </ScrollView>
        <View style={styles.buttons}>{children}</View>
      </Card>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.xl },
  card: { flexShrink: 1, width: '100%', maxWidth: 400, borderRadius: radii.sheet },
  summary: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.gutter,
    paddingTop: spacing.xl,
    paddingBottom: spacing.sm,
  },
  buttons: { gap: 10, padding: spacing.gutter, paddingTop: 10 },
});
