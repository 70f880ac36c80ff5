import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceOptions } from '@/components/places/PlaceOptions';
import { Banner, Button, Sheet, useDiscardConfirmation } from '@/components/ui';
import { inputLimits } from '@/constants/inputLimits.gen';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import type { Place } from '@/types/api.gen';
import { appendStops } from '@/utils/plannedStops';

import type { RouteDraft } from './useRouteDraft';

interface AddStopsSheetProps {
  draft: RouteDraft;
  onDismiss: () => void;
}

/** Appends places to the draft in the order in which they are selected. */
export function AddStopsSheet({ draft: { itinerary, stops, setStops }, onDismiss }: AddStopsSheetProps): ReactElement {
  const { t } = useTranslation(['routes', 'places']);
  const { timeZone } = useFormatters();
  const { serverClock } = useServices();
  const [places, setPlaces] = useState<Place[]>([]);
  const confirmDiscard = useDiscardConfirmation(places.length > 0);
  const isFull = stops.length + places.length >= inputLimits.StopInputList.maxItems;

  function togglePlace(place: Place): void {
    setPlaces((selected) =>
      selected.some(({ id }) => id === place.id) ? selected.filter(({ id }) => id !== place.id) : [...selected, place],
    );
  }

  function addStops(): void {
    setStops(appendStops(stops, places, { date: itinerary.date, timeZone, nowMs: serverClock.getNowMs() }));
    onDismiss();
  }

  return (
    <Sheet
      visible
      scroll={false}
      title={t('planner.addStops')}
      onDismiss={() => confirmDiscard(onDismiss)}
      footer={
        <>
          {isFull && <Banner message={t('places:picker.limitReached')} />}
          <Button
            label={
              places.length > 0 ? t('places:picker.submit', { count: places.length }) : t('places:picker.submitNone')
            }
            disabled={places.length === 0}
            onPress={addStops}
          />
        </>
      }
    >
      <PlaceOptions
        firstStopNumber={stops.length + 1}
        selectedIds={places.map(({ id }) => id)}
        isSelectionFull={isFull}
        onPress={togglePlace}
      />
    </Sheet>
  );
}
