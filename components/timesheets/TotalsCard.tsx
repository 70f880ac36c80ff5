import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Statistics, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { MemberTimesheet } from '@/types/api.gen';
import { listPeriodDates, type Period } from '@/utils/periods';

import { DailyHoursChart } from './DailyHoursChart';

const MAX_CHART_DAY_COUNT = 31;

export function TotalsCard({ timesheet, period }: { timesheet: MemberTimesheet; period: Period }): ReactElement {
  const { t } = useTranslation('timesheets', { keyPrefix: 'totals' });
  const { formatDistance, formatDuration } = useFormatters();
  const { breakSeconds, distanceM, doneStopCount, onTimeRate, shiftCount, stopCount, workedSeconds } = timesheet.totals;
  const dates = listPeriodDates(period);

  const statistics = [
    { value: formatDistance(distanceM), label: t('distance') },
    { value: formatDuration(breakSeconds), label: t('breaks') },
  ];
  if (stopCount > 0) statistics.push({ value: `${doneStopCount} / ${stopCount}`, label: t('stops') });

  return (
    <Card>
      <View accessible style={styles.headline}>
        <Text variant="display" numberOfLines={1} adjustsFontSizeToFit style={styles.workedTime}>
          {formatDuration(workedSeconds)}
        </Text>
        <View>
          <Text variant="label" color="textSecondary" align="right">
            {t('shiftCount', { count: shiftCount })}
          </Text>
          {onTimeRate !== undefined && (
            <Text variant="label" color="textSecondary" align="right">
              {t('onTimeRate', { percent: Math.round(onTimeRate * 100) })}
            </Text>
          )}
        </View>
      </View>
      {dates.length > 1 && dates.length <= MAX_CHART_DAY_COUNT && (
        <DailyHoursChart dates={dates} shifts={timesheet.shifts} />
      )}
      <Statistics variant="inset" items={statistics} />
    </Card>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.gap },
  workedTime: { flexShrink: 1 },
});
