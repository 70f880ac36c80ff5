import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Statistics } from '@/components/ui';
import type { ItinerarySummary } from '@/types/api.gen';

type CountName = 'stopCount' | 'doneCount' | 'lateCount' | 'missedCount' | 'failedCount';

export function RouteTotals({ itineraries }: { itineraries: ItinerarySummary[] }): ReactElement {
  const { t } = useTranslation('routes');
  const progresses = itineraries.flatMap(({ progress }) => progress ?? []);
  const sumCounts = (name: CountName): number => progresses.reduce((sum, progress) => sum + progress[name], 0);
  const problemCount = sumCounts('lateCount') + sumCounts('missedCount') + sumCounts('failedCount');

  return (
    <Statistics
      items={[
        { label: t('list.totals.routes', { count: progresses.length }), value: String(progresses.length) },
        { label: t('list.totals.done'), value: `${sumCounts('doneCount')} / ${sumCounts('stopCount')}` },
        { label: t('list.totals.problems', { count: problemCount }), value: String(problemCount) },
      ]}
    />
  );
}
