import NativeWatchLink, {type Spec} from '../native/NativeWatchLink';
import type {WatchLink} from './types';

const over = (dataLayer: Spec): WatchLink => ({
  list: () => dataLayer.list(),
  get: path => dataLayer.get(path),
  put: (path, text) => dataLayer.put(path, text),
  remove: path => dataLayer.remove(path),
  onChange: listener => dataLayer.onChanged(listener),
});

/** Null on an iPhone, which the Data Layer does not reach. */
export const watchLink: WatchLink | null = NativeWatchLink
  ? over(NativeWatchLink)
  : null;
