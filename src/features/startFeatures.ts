import type {AppStore} from 'data/redux/store';

type Starter = (store: AppStore) => void;

/** Work that runs beside the screens for as long as the app does. */
const STARTERS: Starter[] = [];

export function startFeatures(store: AppStore): void {
  STARTERS.forEach(start => start(store));
}
