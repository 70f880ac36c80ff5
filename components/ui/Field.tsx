import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  error?: string;
  /** Shown below the control while there is no error. */
  hint?: string;
}

/** The label above a form control and the message below it. */
export function Field({ label, error, hint, children }: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label" color="textSecondary">
        {label}
      </Text>
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function FieldError({ message }: { message?: string }): ReactElement | null {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View style={styles.error}>
      <Icon name="alert-circle" size={17} color="danger" />
      <Text role="alert" variant="caption" color="danger" style={styles.errorText}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flexDirection: 'row', gap: 6 },
  errorText: { flexShrink: 1 },
});
