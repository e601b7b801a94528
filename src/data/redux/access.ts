import {createSlice} from '@reduxjs/toolkit';
import * as z from 'zod';
import {gameStarted} from './live/slice';

export const accessSchema = z.object({
  paid: z.boolean(),
  gamesStarted: z.int().min(0),
});
export type AccessState = z.infer<typeof accessSchema>;

const initialState: AccessState = {paid: false, gamesStarted: 0};

export const accessSlice = createSlice({
  name: 'access',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder.addCase(gameStarted, state => {
      state.gamesStarted += 1;
    }),
});

export const selectIsPaid = (state: {access: AccessState}): boolean =>
  state.access.paid;
export const selectFreeGamesUsed = (state: {access: AccessState}): number =>
  state.access.gamesStarted;
