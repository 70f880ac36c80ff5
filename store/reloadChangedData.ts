import type { TagDescription } from '@reduxjs/toolkit/query';

import type { ChangeEvent, MapWorker } from '@/types/api.gen';

import { baseApi, TAG_TYPES, type TagType } from './baseApi';
import { mapApi } from './mapApi';
import type { AppThunk } from './rootReducer';

/** Above this count, one snapshot is cheaper than a request for each worker. */
const MAX_WORKER_RELOAD_COUNT = 10;

function getOutdatedTags({ type, membershipId: id }: ChangeEvent): readonly TagDescription<TagType>[] {
  const getWorkerTags = (...tagTypes: TagType[]): TagDescription<TagType>[] =>
    tagTypes.flatMap((tagType) => [
      { type: tagType, id },
      { type: tagType, id: 'LIST' },
    ]);

  switch (type) {
    case 'snapshotRequired':
    case 'companyChanged':
      return TAG_TYPES;
    case 'workerChanged':
      return getWorkerTags('History', 'Timesheet', 'Itinerary');
    case 'itineraryChanged':
      return getWorkerTags('History', 'Itinerary');
    case 'alertsChanged':
      return ['Alert'];
    case 'placesChanged':
      return ['Place', 'Map', 'Itinerary'];
    case 'teamChanged':
      return ['Member', 'Account', 'Map', { type: 'Itinerary', id: 'LIST' }];
    case 'heartbeat':
    case 'notificationsChanged':
      return [];
  }
}

function reloadMapWorkers(membershipIds: string[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, { apiClient }) => {
    const selectMapQuery = mapApi.endpoints.getMap.select();
    const { isUninitialized, requestId } = selectMapQuery(getState());
    if (membershipIds.length === 0 || isUninitialized) return;

    const workers =
      membershipIds.length <= MAX_WORKER_RELOAD_COUNT &&
      (await Promise.all(
        membershipIds.map((id) => apiClient.sendRequest<MapWorker>({ url: `/map/workers/${id}` })),
      ).catch(() => undefined));
    // When a snapshot request overlaps these, it is unknown which response is newer.
    const query = selectMapQuery(getState());
    if (!workers || query.isLoading || query.requestId !== requestId) {
      dispatch(baseApi.util.invalidateTags(['Map']));
      return;
    }

    dispatch(
      mapApi.util.updateQueryData('getMap', undefined, (snapshot) => {
        for (const worker of workers) {
          const index = snapshot.workers.findIndex(({ membershipId }) => membershipId === worker.membershipId);
          if (index >= 0) snapshot.workers[index] = worker;
        }
      }),
    );
  };
}

export function reloadChangedData(changes: ChangeEvent[]): AppThunk<Promise<void>> {
  return (dispatch) => {
    dispatch(baseApi.util.invalidateTags(changes.flatMap(getOutdatedTags)));
    const membershipIds = changes
      .filter(({ type }) => type === 'workerChanged' || type === 'itineraryChanged')
      .flatMap(({ membershipId }) => membershipId ?? []);
    return dispatch(reloadMapWorkers([...new Set(membershipIds)]));
  };
}
