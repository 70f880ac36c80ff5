import { configureStore, type Store, type ThunkDispatch, type UnknownAction } from '@reduxjs/toolkit';

import type { Services } from '@/services/services';

import { baseApi } from './baseApi';
import { rootReducer, type RootState } from './rootReducer';

export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppStore = { dispatch: AppDispatch } & Store<RootState>;

export function createStore(services: Services): AppStore {
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      // Both development checks walk the whole state on every action, which stalls on a day's track.
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware),
  });
}
