import { skipToken } from '@reduxjs/toolkit/query/react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryPlaceholder } from '@/components/connection/QueryPlaceholder';
import { PlaceForm } from '@/components/places/PlaceForm';
import { LockedFeature } from '@/components/plan/LockedFeature';
import { Header, Screen, Skeleton, SkeletonRows } from '@/components/ui';
import { radii } from '@/constants/theme';
import { useFeature } from '@/hooks/useAccount';
import { useGetPlaceQuery } from '@/store/placesApi';
import type { ScreenProps } from '@/types/navigation';

export function PlaceEditorScreen({ navigation, route }: ScreenProps<'PlaceEditor'>): ReactElement {
  const { placeId, coordinate } = route.params ?? {};
  const { t } = useTranslation('places');
  const isUnlocked = useFeature('places');
  const query = useGetPlaceQuery(isUnlocked && placeId ? placeId : skipToken);
  const place = query.currentData;

  if (isUnlocked && (place || !placeId)) {
    return <PlaceForm place={place} coordinate={coordinate} />;
  }

  const skeleton = (
    <>
      <Skeleton height={48} radius={radii.input} />
      <Skeleton height={240} radius={radii.card} />
      <SkeletonRows count={3} />
    </>
  );
  const title = t(placeId ? 'editor.editTitle' : 'editor.createTitle');
  return (
    <Screen header={<Header overline={t('title')} title={title} onBack={() => navigation.goBack()} />}>
      {isUnlocked ? <QueryPlaceholder query={query} skeleton={skeleton} /> : <LockedFeature feature="places" />}
    </Screen>
  );
}
