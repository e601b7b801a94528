import type {Reducer, ThunkAction, UnknownAction} from '@reduxjs/toolkit';
import type {GameServices} from 'services/gameServices';
import type {Vault} from 'services/storage/vault';
import {gamesReducer, type GamesState} from './games/slice';
import {storedLiveReducer, type LiveState} from './live/slice';
import {storageHealthSlice, type StorageHealth} from './storageHealth';

/** The part of the store that the phone and the watch share. */
export interface GameState {
  live: LiveState;
  games: GamesState;
  storageHealth: StorageHealth;
}

export type GameThunk<Result = void> = ThunkAction<
  Result,
  GameState,
  GameServices & {vault: Vault},
  UnknownAction
>;

export function gameReducers(vault: Vault): {
  [Key in keyof GameState]: Reducer<GameState[Key]>;
} {
  return {
    live: storedLiveReducer(vault),
    games: gamesReducer,
    storageHealth: storageHealthSlice.reducer,
  };
}
