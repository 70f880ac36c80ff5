import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Text } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';

export type TimesheetFlag = 'active' | 'autoEnded' | 'corrected' | 'added';

const FLAG_TONES: Record<TimesheetFlag, Tone> = {
  active: 'success',
  autoEnded: 'warning',
  corrected: 'accent',
  added: 'accent',
};

/** The trailing part of a timesheet row. */
export function WorkedTime({ seconds, flag }: { seconds: number; flag?: TimesheetFlag }): ReactElement {
  const { t } = useTranslation('timesheets');
  const { formatDuration } = useFormatters();
  return (
    <View style={styles.container}>
      <Text variant="bodyStrong">{formatDuration(seconds)}</Text>
      {flag && <Badge label={t(`flags.${flag}`)} tone={FLAG_TONES[flag]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'flex-end', gap: 2 },
});
