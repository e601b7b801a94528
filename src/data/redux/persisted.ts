import type {Reducer, Store} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {persistReducer, persistStore, type PersistConfig} from 'redux-persist';
import type {Vault} from 'services/storage/vault';
import type * as z from 'zod';
import {problemFound, writeFailingChanged} from './storageHealth';

interface StoredSlice<State> {
  name: string;
  reducer: Reducer<State>;
}

/**
 * Stores the fields of a slice that `schema` names, under the slice's name.
 * The vault stands in for redux-persist's storage and never rejects or times
 * out, which are the cases where redux-persist would save empty state.
 */
export function persisted<State extends object, Shape extends z.ZodRawShape>(
  vault: Vault,
  {name, reducer}: StoredSlice<State>,
  schema: z.ZodObject<Shape>,
  toJson: (state: State) => string = JSON.stringify,
): Reducer<State> {
  let onDisk: unknown;
  const config = {
    key: name,
    keyPrefix: '',
    timeout: 0,
    // The vault asks for each write, so redux-persist's own timer has nothing to do.
    throttle: 1000,
    serialize: false,
    deserialize: false,
    whitelist: Object.keys(schema.shape),
    storage: {
      async getItem() {
        const read = await vault.read(name, schema);
        onDisk = read.status === 'ok' ? read.value : undefined;
        return onDisk;
      },
      async setItem(_key: string, staged: State & {_persist?: unknown}) {
        const fields = {...staged};
        delete fields._persist;
        if (!shallowEqual(fields, onDisk)) {
          onDisk = fields;
          vault.write(name, toJson(fields));
        }
      },
      removeItem: async () => vault.remove(name),
    },
  };
  const typed = config as PersistConfig<State>;
  const storing = persistReducer(typed, reducer) as unknown as Reducer<State>;
  // redux-persist copies a slice for every action, also those that mean nothing to it.
  return (state, action) =>
    state &&
    !action.type.startsWith('persist/') &&
    reducer(state, action) === state
      ? state
      : storing(state, action);
}

/** Reads every stored slice, and from then on saves each change just after its frame. */
export function openStorage(store: Store, vault: Vault): Promise<void> {
  return new Promise(resolve => {
    const persistor = persistStore(store, null, resolve);
    let flushed: unknown;
    let flushing = false;
    vault.listen({
      beforeBatch() {
        flushing = true;
        void persistor.flush();
        flushing = false;
        flushed = store.getState();
      },
      onFailing: failing => store.dispatch(writeFailingChanged(failing)),
      onProblem: problem => store.dispatch(problemFound(problem)),
    });
    store.subscribe(() => {
      if (!flushing && store.getState() !== flushed) {
        vault.schedule();
      }
    });
  });
}
