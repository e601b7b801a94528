import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import type {Team} from 'core/game/model';
import {gameStarted, liveChanged, liveCleared} from './live/slice';

/** A player, or with no id the team's bench. */
export interface Selection {
  team: Team;
  playerId: string | null;
}

/** The `player` sheet adds one when it has no id. */
export type Sheet =
  | {
      name:
        | 'menu'
        | 'log'
        | 'clocks'
        | 'note'
        | 'takeover'
        | 'players'
        | 'endPeriod'
        | 'endGame';
    }
  | ({name: 'player'} & Selection);

/** What the game screen has open. It is in the store so that each tile can watch its own part. */
export interface BoardState {
  selection: Selection | null;
  sheet: Sheet | null;
}

const initialState: BoardState = {selection: null, sheet: null};

export const boardSlice = createSlice({
  name: 'board',
  initialState,
  reducers: {
    selected: (_, {payload}: PayloadAction<Selection | null>) => ({
      selection: payload,
      sheet: null,
    }),
    sheetShown: (_, {payload}: PayloadAction<Sheet | null>) => ({
      selection: null,
      sheet: payload,
    }),
  },
  extraReducers: builder =>
    builder
      .addCase(liveChanged, (state, {meta}) =>
        meta === 'score' || meta === 'foul'
          ? {...state, selection: null}
          : state,
      )
      .addMatcher(isAnyOf(gameStarted, liveCleared), () => initialState),
});

export const {selected, sheetShown} = boardSlice.actions;
