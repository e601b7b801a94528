import type {
  Store,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import type {WatchSetup} from 'core/watch/transfer';
import type {GameState} from 'data/redux/gameStore';
import type {WatchTransfers} from 'data/redux/watchTransfers';
import {useDispatch, useSelector} from 'react-redux';
import type {Vault} from 'services/storage/vault';
import type {WatchServices} from '../services/types';
import type {News} from './slices';

/** On the watch, `games` holds only those that the phone has yet to store. */
export interface WatchState extends GameState {
  setup: WatchSetup;
  touchLock: {locked: boolean};
  news: News;
  watchTransfers: WatchTransfers;
}

type Extra = WatchServices & {vault: Vault};
type WatchDispatch = ThunkDispatch<WatchState, Extra, UnknownAction>;
export type WatchStore = Store<WatchState> & {dispatch: WatchDispatch};
export type WatchThunk<Result = void> = ThunkAction<
  Result,
  WatchState,
  Extra,
  UnknownAction
>;

export const useWatchDispatch = useDispatch.withTypes<WatchDispatch>();
export const useWatchSelector = useSelector.withTypes<WatchState>();
