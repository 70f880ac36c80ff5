import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportedStopRow } from '@/components/stops/ReportedStopRow';
import { Button, ButtonRow, Card, EmptyState, GroupedList, Screen } from '@/components/ui';
import type { Itinerary } from '@/types/api.gen';

import { CopySheet } from './CopySheet';
import { RouteMap } from './RouteMap';

interface PastRouteProps {
  itinerary: Itinerary;
  header: ReactNode;
  banner: ReactNode;
}

/** The outcome of an itinerary whose date has passed. It can be copied but not edited. */
export function PastRoute({ itinerary, header, banner }: PastRouteProps): ReactElement {
  const { t } = useTranslation('routes');
  const navigation = useNavigation();
  const [isCopying, setIsCopying] = useState(false);
  const { membershipId, date, stops } = itinerary;
  const hasStops = stops.length > 0;

  return (
    <Screen
      scroll={false}
      header={header}
      banner={banner}
      footer={
        hasStops && (
          <ButtonRow>
            <Button
              variant="secondary"
              icon="time-outline"
              label={t('planner.history')}
              onPress={() => navigation.navigate('History', { membershipId, date })}
            />
            <Button icon="copy-outline" label={t('copy.title')} onPress={() => setIsCopying(true)} />
          </ButtonRow>
        )
      }
    >
      <GroupedList
        header={
          hasStops && (
            <Card padded={false}>
              <RouteMap markers={stops.map((stop) => ({ key: stop.id, place: stop.place, stop }))} />
            </Card>
          )
        }
        sections={[{ key: 'stops', title: t('stopCount', { count: stops.length }), data: stops }]}
        getKey={(stop) => stop.id}
        renderRow={(stop, index) => <ReportedStopRow stop={stop} number={index + 1} />}
        empty={<EmptyState icon="git-branch" tone="neutral" title={t('planner.pastEmpty')} />}
      />
      {isCopying && <CopySheet itinerary={itinerary} onDismiss={() => setIsCopying(false)} />}
    </Screen>
  );
}
