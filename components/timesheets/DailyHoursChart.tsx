import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Gradient, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useTheme } from '@/hooks/useTheme';
import type { Shift } from '@/types/api.gen';

const BAR_HEIGHT = 56;
const MIN_BAR_HEIGHT = 4;
const MIN_SCALE_SECONDS = 8 * 3600;
const MAX_LABELLED_DAY_COUNT = 7;

export function DailyHoursChart({ dates, shifts }: { dates: string[]; shifts: Shift[] }): ReactElement {
  const { t } = useTranslation('timesheets');
  const { colors, gradients } = useTheme();
  const { formatDate, getDate } = useFormatters();

  const secondsByDate = new Map<string, number>();
  for (const { startedAt, workedSeconds } of shifts) {
    const date = getDate(startedAt);
    secondsByDate.set(date, (secondsByDate.get(date) ?? 0) + workedSeconds);
  }
  const scaleSeconds = Math.max(MIN_SCALE_SECONDS, ...secondsByDate.values());
  const isEachDayLabelled = dates.length <= MAX_LABELLED_DAY_COUNT;
  const labelledDates = isEachDayLabelled ? dates : [dates[0], dates[dates.length - 1]];
  const gap = isEachDayLabelled ? spacing.sm : 3;

  function getBarHeight(date: string): number {
    const seconds = secondsByDate.get(date);
    return seconds === undefined ? 0 : Math.max(MIN_BAR_HEIGHT, (BAR_HEIGHT * seconds) / scaleSeconds);
  }

  return (
    <View accessible role="img" aria-label={t('totals.chart')} style={styles.chart}>
      <View style={[styles.row, { gap }]}>
        {dates.map((date) => (
          <View key={date} style={[styles.track, { backgroundColor: colors.inset }]}>
            <Gradient colors={gradients.primary} style={{ height: getBarHeight(date) }} />
          </View>
        ))}
      </View>
      <View style={[styles.row, { gap }]}>
        {labelledDates.map((date) => (
          <Text
            key={date}
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1.1}
            style={isEachDayLabelled && styles.dayLabel}
          >
            {formatDate(date, isEachDayLabelled ? 'weekday' : 'dayMonth')}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  track: { flex: 1, justifyContent: 'flex-end', height: BAR_HEIGHT, borderRadius: 8, overflow: 'hidden' },
  dayLabel: { flex: 1 },
});
