import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Statistics } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import type { TimesheetRow } from '@/types/api.gen';

type SummedField = 'workedSeconds' | 'distanceM' | 'doneStopCount' | 'autoEndedShiftCount';

export function TeamTotals({ rows }: { rows: TimesheetRow[] }): ReactElement {
  const { t } = useTranslation('timesheets');
  const { formatDistance, formatDuration } = useFormatters();
  const sumField = (field: SummedField): number => rows.reduce((sum, row) => sum + row[field], 0);
  const autoEndedCount = sumField('autoEndedShiftCount');

  return (
    <>
      <Statistics
        items={[
          { value: formatDuration(sumField('workedSeconds')), label: t('totals.worked') },
          { value: formatDistance(sumField('distanceM')), label: t('totals.distance') },
          { value: String(sumField('doneStopCount')), label: t('totals.stops') },
        ]}
      />
      {autoEndedCount > 0 && <Banner message={t('autoEndedWarning', { count: autoEndedCount })} />}
    </>
  );
}
