import {combineReducers, configureStore} from '@reduxjs/toolkit';
import {watchSetupSchema} from 'core/watch/transfer';
import {gameReducers} from 'data/redux/gameStore';
import {launch, type Launch} from 'data/redux/launch';
import {persisted} from 'data/redux/persisted';
import {watchTransfersSlice} from 'data/redux/watchTransfers';
import {createVault} from 'services/storage/vault';
import type {WatchServices} from '../services/types';
import {startOutbox} from './outbox';
import {newsSlice, setupSlice, touchLockSchema, touchLockSlice} from './slices';
import type {WatchStore} from './state';
import {startWaking} from './waking';

export function createWatchStore(services: WatchServices): WatchStore {
  const vault = createVault(services.storage, services.time);
  const thunk = {extraArgument: {...services, vault}};
  return configureStore({
    reducer: combineReducers({
      ...gameReducers(vault),
      setup: persisted(vault, setupSlice, watchSetupSchema),
      touchLock: persisted(vault, touchLockSlice, touchLockSchema),
      news: newsSlice.reducer,
      watchTransfers: watchTransfersSlice.reducer,
    }),
    middleware: defaults =>
      defaults({thunk, immutableCheck: false, serializableCheck: false}),
  });
}

export async function launchWatch(store: WatchStore): Promise<Launch> {
  const outcome = await launch(store);
  if (outcome === 'ready') {
    store.dispatch(startWaking(store.subscribe));
    store.dispatch(startOutbox(store.subscribe));
  }
  return outcome;
}
