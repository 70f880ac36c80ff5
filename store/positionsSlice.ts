import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PositionEvent } from '@/types/api.gen';

import { baseApi } from './baseApi';

/** The newest position event by membership ID. It is separate from the map snapshot, whose readers it leaves alone. */
type Positions = Partial<Record<string, PositionEvent>>;

const initialState: Positions = {};

export const positionsSlice = createSlice({
  name: 'positions',
  initialState,
  reducers: {
    positionsReceived(positions, { payload: events }: PayloadAction<PositionEvent[]>) {
      for (const event of events) {
        const stored = positions[event.membershipId];
        if (stored && Date.parse(stored.lastPoint.recordedAt) > Date.parse(event.lastPoint.recordedAt)) continue;
        positions[event.membershipId] = event;
      }
    },
  },
  extraReducers: (builder) => builder.addCase(baseApi.util.resetApiState, () => initialState),
  selectors: { selectPositions: (positions) => positions },
});

export const { positionsReceived } = positionsSlice.actions;
export const { selectPositions } = positionsSlice.selectors;
