import {rereadUnreadable} from 'core/sync/ledger';
import type {AppStore} from 'data/redux/store';
import {finishDeletions} from 'data/redux/sync/replica';
import {fullPullNeeded, ledgerSaved, syncHeld} from 'data/redux/sync/slice';
import {damageIn, Scheduler} from './scheduler';

export function startSync(store: AppStore): void {
  const {cloud, lifecycle} = store.dispatch((_, __, services) => services);
  const state = store.getState();
  if (state.storageHealth.problems.some(({kind}) => kind === 'unreadable')) {
    // What is pulled could not be stored, and the cursor would pass it for good.
    store.dispatch(syncHeld());
    return;
  }
  store.dispatch(finishDeletions());
  if (!cloud) {
    return;
  }
  if (damageIn(state) > 0) {
    store.dispatch(fullPullNeeded());
  }
  store.dispatch(ledgerSaved(rereadUnreadable(state.sync.ledger)));
  const scheduler = new Scheduler(store, cloud);
  store.subscribe(() => scheduler.onState());
  lifecycle.onChange(inForeground => scheduler.onForeground(inForeground));
  scheduler.runIn(0);
}
