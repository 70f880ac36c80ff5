import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing, type Tone } from '@/constants/theme';

import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface DialogProps {
  visible: boolean;
  onDismiss: () => void;
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** Fields and buttons, stacked below the message. */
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
        <ScrollView bounces={false} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <View style={styles.summary}>
            {icon && <IconTile isRound icon={icon} tone={tone} size={56} />}
            <Text role="heading" variant="cardTitle" align="center">
              {title}
            </Text>
            {message ? (
              <Text color="textSecondary" align="center">
                {message}
              </Text>
            ) : null}
          </View>
          {children}
        </ScrollView>
      </Card>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.xl },
  card: { flexShrink: 1, width: '100%', maxWidth: 400, borderRadius: radii.sheet },
  content: { gap: 10, padding: spacing.gutter },
  summary: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
