import { combineSlices, type ThunkAction, type ThunkDispatch, type UnknownAction } from '@reduxjs/toolkit';

import type { Services } from '@/services/services';

import { baseApi } from './baseApi';
import { sessionSlice } from './sessionSlice';

/** A feature's slice adds itself with `injectInto`, and resets on `baseApi.util.resetApiState`. */
export const rootReducer = combineSlices(baseApi, sessionSlice);

export type RootState = ReturnType<typeof rootReducer>;

export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
