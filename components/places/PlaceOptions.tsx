import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { QueryPlaceholder } from '@/components/connection/QueryPlaceholder';
import { StopNumber } from '@/components/stops/StopNumber';
import {
  Banner,
  EmptyState,
  Icon,
  IconTile,
  OptionRow,
  SearchField,
  SectionLabel,
  SkeletonRows,
} from '@/components/ui';
import { inputLimits } from '@/constants/inputLimits.gen';
import { useCompany } from '@/hooks/useAccount';
import { useAddressSearch } from '@/hooks/useAddressSearch';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useErrorText } from '@/hooks/useErrorText';
import { usePlaces } from '@/hooks/usePlaces';
import { useCreatePlaceMutation } from '@/store/placesApi';
import type { AddressMatch, Place } from '@/types/api.gen';
import { convertMatchToPlace, truncateText } from '@/utils/places';

import { AddressRow } from './AddressRow';

interface PlaceOptionsProps {
  selectedIds: string[];
  /** Allows several selections, which are numbered from this value. */
  firstStopNumber?: number;
  /** Disables every option that is not selected. */
  isSelectionFull?: boolean;
  onPress: (place: Place) => void;
}

/** The searchable content of a place picker. An address that is not a saved place yet is saved when chosen. */
export function PlaceOptions({
  selectedIds,
  firstStopNumber,
  isSelectionFull = false,
  onPress,
}: PlaceOptionsProps): ReactElement {
  const { t } = useTranslation('places');
  const { mapCenter } = useCompany();
  const getErrorText = useErrorText();
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(truncateText(searchText.trim(), inputLimits.Name));
  const { places: listedPlaces, totalCount, result, loadNextPage } = usePlaces(query);
  const { matches = [], isSearching } = useAddressSearch(searchText, mapCenter);
  const [createPlace, creation] = useCreatePlaceMutation();
  const [createdPlaces, setCreatedPlaces] = useState<Place[]>([]);
  // A new place comes first, because its page of the list may not be loaded.
  const places = query
    ? listedPlaces
    : [...createdPlaces, ...listedPlaces.filter((place) => !createdPlaces.some(({ id }) => id === place.id))];

  const isSaved = (match: AddressMatch): boolean =>
    places.some(({ lat, lon }) => lat === match.lat && lon === match.lon);
  const newAddresses = matches.filter((match) => match.kind !== 'city' && match.kind !== 'street' && !isSaved(match));
  const error = creation.error ?? (totalCount === undefined ? undefined : result.error);

  async function chooseAddress(match: AddressMatch): Promise<void> {
    const { data: place } = await createPlace(convertMatchToPlace(match));
    if (place) {
      setCreatedPlaces([...createdPlaces, place]);
      setSearchText('');
      onPress(place);
    }
  }

  function renderLeading({ id }: Place): ReactElement {
    const selectionIndex = selectedIds.indexOf(id);
    if (firstStopNumber === undefined || selectionIndex < 0) return <IconTile icon="location" tone="neutral" />;
    return <StopNumber number={firstStopNumber + selectionIndex} size={40} />;
  }

  function renderEmptyList(): ReactElement | undefined {
    if (totalCount === undefined) {
      return <QueryPlaceholder query={result} skeleton={<SkeletonRows variant="plain" />} />;
    }
    if (newAddresses.length > 0) return undefined;
    return (
      <EmptyState icon="search" title={t(query ? 'noMatchTitle' : 'emptyTitle')} message={t('picker.emptyMessage')} />
    );
  }

  return (
    <>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('picker.search')}
        isLoading={isSearching || creation.isLoading}
      />
      {error ? <Banner message={getErrorText(error)} /> : null}
      <FlatList
        data={places}
        keyExtractor={(place) => place.id}
        keyboardShouldPersistTaps="handled"
        onEndReached={loadNextPage}
        renderItem={({ item: place }) => (
          <OptionRow
            title={place.name}
            caption={place.address}
            leading={renderLeading(place)}
            isMultiple={firstStopNumber !== undefined}
            isSelected={selectedIds.includes(place.id)}
            disabled={isSelectionFull && !selectedIds.includes(place.id)}
            onPress={() => onPress(place)}
          />
        )}
        ListEmptyComponent={renderEmptyList()}
        ListFooterComponent={
          <>
            {newAddresses.length > 0 && <SectionLabel>{t('picker.addresses')}</SectionLabel>}
            {newAddresses.map((match, index) => (
              <AddressRow
                key={index}
                match={match}
                trailing={<Icon name="add-circle-outline" size={24} color="accent" />}
                disabled={isSelectionFull || creation.isLoading}
                onPress={() => void chooseAddress(match)}
              />
            ))}
          </>
        }
      />
    </>
  );
}
