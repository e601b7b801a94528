import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import type {Stamp} from 'core/game/commands/types';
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
  /** An unsaved note, which play can interrupt without losing it. */
  note: {text: string; openedAt: Stamp} | null;
}

const initialState: BoardState = {selection: null, sheet: null, note: null};

export const boardSlice = createSlice({
  name: 'board',
  initialState,
  reducers: {
    selected: (state, {payload}: PayloadAction<Selection | null>) => ({
      ...state,
      selection: payload,
      sheet: null,
    }),
    sheetShown: (state, {payload}: PayloadAction<Sheet | null>) => ({
      ...state,
      selection: null,
      sheet: payload,
    }),
    noteTyped: (state, {payload}: PayloadAction<BoardState['note']>) => ({
      ...state,
      note: payload,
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

export const {selected, sheetShown, noteTyped} = boardSlice.actions;
