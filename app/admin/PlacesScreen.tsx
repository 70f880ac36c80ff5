import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConnectionBanner } from '@/components/connection/ConnectionBanner';
import { QueryPlaceholder } from '@/components/connection/QueryPlaceholder';
import { PlaceRow } from '@/components/places/PlaceRow';
import { PlacesMap } from '@/components/places/PlacesMap';
import { LockedFeature } from '@/components/plan/LockedFeature';
import {
  EmptyState,
  GroupedList,
  Header,
  IconButton,
  IconTile,
  Row,
  RowGroup,
  Screen,
  SearchField,
  SkeletonRows,
} from '@/components/ui';
import { inputLimits } from '@/constants/inputLimits.gen';
import { spacing } from '@/constants/theme';
import { useCompany, useFeature } from '@/hooks/useAccount';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { usePlaces } from '@/hooks/usePlaces';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import type { ScreenProps } from '@/types/navigation';

export function PlacesScreen(props: ScreenProps<'Places'>): ReactElement {
  const { t } = useTranslation('places');
  const company = useCompany();
  if (useFeature('places')) {
    return <PlaceBrowser {...props} />;
  }
  return (
    <Screen header={<Header overline={company.name} title={t('title')} />}>
      <LockedFeature feature="places" />
    </Screen>
  );
}

function PlaceBrowser({ navigation }: ScreenProps<'Places'>): ReactElement {
  const { t } = useTranslation('places');
  const company = useCompany();
  const [searchText, setSearchText] = useState('');
  const [isMapVisible, setIsMapVisible] = useState(false);
  const query = useDebouncedValue(searchText.trim());
  const { places, totalCount, result, loadNextPage } = usePlaces(query);
  const refresh = usePullToRefresh(result.refetch);

  const addPlace = (): void => navigation.navigate('PlaceEditor');
  const editPlace = useCallback(
    ({ id }: { id: string }) => navigation.navigate('PlaceEditor', { placeId: id }),
    [navigation],
  );
  const importPlaces = (): void => navigation.navigate('Import', { kind: 'places' });

  function renderEmptyList(): ReactElement {
    if (totalCount === undefined) return <QueryPlaceholder query={result} skeleton={<SkeletonRows count={7} />} />;
    if (totalCount > 0) {
      const action = { label: t('clearSearch'), onPress: () => setSearchText('') };
      return <EmptyState icon="search" title={t('noMatchTitle')} message={t('noMatchMessage')} action={action} />;
    }
    return (
      <>
        <EmptyState
          icon="location"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
          action={{ label: t('add'), icon: 'add', onPress: addPlace }}
        />
        <RowGroup>
          <Row
            leading={<IconTile icon="document-text" />}
            title={t('import')}
            caption={t('importCaption')}
            onPress={importPlaces}
          />
        </RowGroup>
      </>
    );
  }

  return (
    <Screen
      scroll={false}
      banner={<ConnectionBanner query={result} />}
      header={
        <Header
          overline={totalCount ? t('placeCount', { count: totalCount }) : company.name}
          title={t('title')}
          actions={[
            { icon: 'cloud-upload-outline', label: t('import'), onPress: importPlaces },
            { icon: 'add', label: t('add'), onPress: addPlace },
          ]}
        />
      }
    >
      {Boolean(totalCount) && (
        <View style={styles.toolbar}>
          <View style={styles.search}>
            <SearchField
              value={searchText}
              onChangeText={setSearchText}
              placeholder={t('search')}
              maxLength={inputLimits.Name.maxLength}
              isLoading={result.isFetching && !result.currentData}
            />
          </View>
          <IconButton
            variant="outlined"
            icon={isMapVisible ? 'list' : 'map-outline'}
            label={t(isMapVisible ? 'showList' : 'showMap')}
            onPress={() => setIsMapVisible(!isMapVisible)}
          />
        </View>
      )}
      {isMapVisible && totalCount ? (
        <PlacesMap
          query={query}
          listedPlaces={places}
          isListComplete={!result.hasNextPage}
          onPlacePress={editPlace}
          onLongPress={(coordinate) => navigation.navigate('PlaceEditor', { coordinate })}
        />
      ) : (
        <GroupedList
          {...refresh}
          sections={[{ key: 'places', data: places }]}
          getKey={(place) => place.id}
          renderRow={(place) => <PlaceRow place={place} onPress={editPlace} />}
          empty={renderEmptyList()}
          footer={result.isFetchingNextPage && <SkeletonRows count={2} />}
          onEndReached={loadNextPage}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.lg },
  search: { flex: 1 },
});
