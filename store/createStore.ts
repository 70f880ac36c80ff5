import { configureStore, type Store } from '@reduxjs/toolkit';

import type { Services } from '@/services/services';

import { baseApi } from './baseApi';
import { createOfflineCacheMiddleware } from './offlineCacheMiddleware';
import { type AppDispatch, rootReducer, type RootState } from './rootReducer';
import { createSessionMiddleware } from './sessionMiddleware';
import { handleApiError } from './sessionThunks';

export type AppStore = { dispatch: AppDispatch } & Store<RootState>;

export function createStore(services: Services): AppStore {
  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both development checks walk the whole state on every action, which stalls on a day's track.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(
        createOfflineCacheMiddleware(services.offlineCache),
        createSessionMiddleware(services),
        baseApi.middleware,
      ),
  });
  services.apiClient.subscribeToErrors((error) => store.dispatch(handleApiError(error)));
  return store;
}
