import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppMap } from '@/components/map/AppMap';
import { PlaceMarkers } from '@/components/map/PlaceMarkers';
import { Card, useBottomInset } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { Coordinate, Place } from '@/types/api.gen';
import type { Bounds } from '@/utils/geo';

import { MapHint } from './MapHint';
import { usePlacesInBounds } from './usePlacesInBounds';

interface PlacesMapProps {
  query: string;
  listedPlaces: Place[];
  /** While false, `listedPlaces` lacks pages, so the map requests the places inside its bounds. */
  isListComplete: boolean;
  onPlacePress: (place: { id: string }) => void;
  onLongPress: (coordinate: Coordinate) => void;
}

export function PlacesMap({
  query,
  listedPlaces,
  isListComplete,
  onPlacePress,
  onLongPress,
}: PlacesMapProps): ReactElement {
  const { t } = useTranslation('places');
  const bottomInset = useBottomInset();
  const [bounds, setBounds] = useState<Bounds>();
  const settledBounds = useDebouncedValue(bounds);
  const visible = usePlacesInBounds(query, isListComplete ? undefined : settledBounds);
  const { places, isComplete } = visible ?? { places: listedPlaces, isComplete: isListComplete };

  return (
    <Card padded={false} style={[styles.card, { marginBottom: bottomInset + spacing.xs }]}>
      <AppMap
        label={t('map')}
        focus={listedPlaces}
        focusKey={`${listedPlaces[0]?.id}/${listedPlaces.length}`}
        onBoundsChange={setBounds}
        onLongPress={onLongPress}
        style={styles.map}
      >
        <PlaceMarkers places={places} onPress={onPlacePress} />
      </AppMap>
      <MapHint text={t(isComplete ? 'mapHint' : 'mapPartial')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, marginHorizontal: spacing.gutter, marginTop: spacing.lg },
  map: { flex: 1 },
});
