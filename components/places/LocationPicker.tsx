import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppMap } from '@/components/map/AppMap';
import { IconMarker } from '@/components/map/IconMarker';
import { Zone } from '@/components/map/Zone';
import { Banner, Card, FieldError, playHaptic, RowGroup, SearchField } from '@/components/ui';
import { useCompany } from '@/hooks/useAccount';
import { useAddressSearch } from '@/hooks/useAddressSearch';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useErrorText } from '@/hooks/useErrorText';
import type { AddressMatch, Coordinate } from '@/types/api.gen';
import { getBoundsCenter, getCircleCorners } from '@/utils/geo';

import { AddressRow } from './AddressRow';
import { MapHint } from './MapHint';

interface LocationPickerProps {
  location?: Coordinate;
  /** Where the map starts without a `location`. Defaults to the company's city. */
  initialCenter?: Coordinate;
  radiusM: number;
  /** `match` is absent for a long press on the map. */
  onChange: (location: Coordinate, match?: AddressMatch) => void;
  error?: string;
  /** Rendered in the map's card, below the map. */
  children?: ReactNode;
}

const CITY_VIEW_RADIUS_M = 1500;
const MAX_VISIBLE_MATCH_COUNT = 5;
const REFIT_DELAY_MS = 500;

/** Chooses a location by address search or by a long press on the map. */
export function LocationPicker({
  location,
  initialCenter,
  radiusM,
  onChange,
  error,
  children,
}: LocationPickerProps): ReactElement {
  const { t } = useTranslation('places');
  const { mapCenter } = useCompany();
  const getErrorText = useErrorText();
  const [searchText, setSearchText] = useState('');
  // While set, the map shows the area around this coordinate instead of the zone.
  const [browsedCenter, setBrowsedCenter] = useState<Coordinate>();
  const focusCenter = browsedCenter ?? location ?? initialCenter ?? mapCenter;
  const [visibleCenter, setVisibleCenter] = useState(focusCenter);
  const search = useAddressSearch(searchText, visibleCenter);

  // The delay lets the circle visibly grow and shrink before the map fits it again.
  const settledRadiusM = useDebouncedValue(radiusM, REFIT_DELAY_MS);
  const focus = getCircleCorners(focusCenter, focusCenter === location ? settledRadiusM : CITY_VIEW_RADIUS_M);

  function setLocation({ lat, lon }: Coordinate, match?: AddressMatch): void {
    playHaptic('selection');
    setBrowsedCenter(undefined);
    onChange({ lat, lon }, match);
  }

  function selectMatch(match: AddressMatch): void {
    Keyboard.dismiss();
    setSearchText('');
    if (match.kind === 'city') {
      setBrowsedCenter(match);
    } else {
      setLocation(match, match);
    }
  }

  return (
    <>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('location.search')}
        isLoading={search.isSearching}
      />
      {searchText === '' && <FieldError message={error} />}
      {search.error ? <Banner message={getErrorText(search.error)} /> : null}
      {search.matches?.length === 0 && (
        <Banner tone="neutral" message={t(searchText.includes('://') ? 'location.shortLink' : 'location.noMatch')} />
      )}
      {search.matches && search.matches.length > 0 && (
        <RowGroup>
          {search.matches.slice(0, MAX_VISIBLE_MATCH_COUNT).map((match, index) => (
            <AddressRow key={index} match={match} onPress={() => selectMatch(match)} />
          ))}
        </RowGroup>
      )}
      <Card padded={false} tone={error ? 'danger' : undefined}>
        <View>
          <AppMap
            label={t('location.map')}
            focus={focus}
            focusKey={JSON.stringify(focus)}
            onBoundsChange={(bounds) => setVisibleCenter(getBoundsCenter(bounds))}
            onLongPress={(coordinate) => setLocation(coordinate)}
            style={styles.map}
          >
            {location && <Zone center={location} radiusM={radiusM} />}
            {location && <IconMarker coordinate={location} icon="location" label={t('location.marker')} />}
          </AppMap>
          <MapHint text={t(location ? 'location.moveHint' : 'location.pinHint')} />
        </View>
        {children}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 240 },
});
