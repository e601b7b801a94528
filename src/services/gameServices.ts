import type {Alerts} from './alerts/types';
import type {Vibrator} from './haptics/types';
import type {Lifecycle} from './lifecycle';
import type {KeyValueStore} from './storage/types';
import type {TimeService} from './time/types';

/** What running a game takes, on the phone or the watch. */
export interface GameServices {
  time: TimeService;
  storage: KeyValueStore;
  haptics: Vibrator;
  alerts: Alerts;
  lifecycle: Lifecycle;
  keepAwake(on: boolean): void;
}
