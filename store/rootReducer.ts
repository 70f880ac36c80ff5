import { combineSlices, type ThunkAction, type ThunkDispatch, type UnknownAction } from '@reduxjs/toolkit';

import type { Services } from '@/services/services';

import { baseApi } from './baseApi';
import { positionsSlice } from './positionsSlice';
import { sessionSlice } from './sessionSlice';

/** A slice that holds a membership's data must reset on `baseApi.util.resetApiState`. */
export const rootReducer = combineSlices(baseApi, positionsSlice, sessionSlice);

export type RootState = ReturnType<typeof rootReducer>;

export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
