import type {GameServices} from 'services/gameServices';
import type {WatchLink} from 'services/watchLink/types';
import type {Wrist} from './wrist/types';

export interface WatchServices extends GameServices {
  wrist: Wrist;
  watchLink: WatchLink | null;
}
