import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, IconTile, Row, RowGroup, SectionLabel } from '@/components/ui';

import { BestOrderSheet } from './BestOrderSheet';
import { DueTimesSheet } from './DueTimesSheet';
import type { BestOrder } from './useBestOrder';
import type { RouteDraft } from './useRouteDraft';
import { useWeekdayText } from './useWeekdayText';

interface PlannerToolsProps {
  draft: RouteDraft;
  bestOrder: BestOrder;
  onReuse: () => void;
}

export function PlannerTools({ draft, bestOrder, onReuse }: PlannerToolsProps): ReactElement {
  const { t } = useTranslation('routes');
  const { describeRecurrence } = useWeekdayText();
  const [openSheet, setOpenSheet] = useState<'dueTimes' | 'bestOrder'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const { itinerary, stops, isUpcoming } = draft;
  const { endPlace } = bestOrder.options;
  const firstUpcomingStop = stops.find(isUpcoming);

  return (
    <>
      {stops.some(draft.isOutOfOrder) && <Banner message={t('planner.timesOutOfOrder')} />}
      <SectionLabel>{t('planner.tools')}</SectionLabel>
      <RowGroup>
        {firstUpcomingStop && (
          <Row
            leading={<IconTile icon="time" />}
            title={t('dueTimes.title')}
            caption={t('dueTimes.caption')}
            onPress={() => setOpenSheet('dueTimes')}
          />
        )}
        {bestOrder.isAvailable && (
          <Row
            leading={<IconTile icon="flag" />}
            title={t('bestOrder.options')}
            caption={endPlace ? t('bestOrder.endsAt', { name: endPlace.name }) : t('bestOrder.endsAnywhere')}
            onPress={() => setOpenSheet('bestOrder')}
          />
        )}
        <Row
          leading={<IconTile icon="repeat" />}
          title={t('reuse.toolTitle')}
          caption={describeRecurrence(itinerary.repeatWeekdays) ?? t('copy.caption')}
          onPress={onReuse}
        />
      </RowGroup>
      {openSheet === 'dueTimes' && firstUpcomingStop && (
        <DueTimesSheet draft={draft} initialStartAt={firstUpcomingStop.dueAt} onDismiss={closeSheet} />
      )}
      {openSheet === 'bestOrder' && <BestOrderSheet bestOrder={bestOrder} onDismiss={closeSheet} />}
    </>
  );
}
