import type {Billing} from './billing/types';
import type {GameServices} from './gameServices';

/** All that the phone app asks of its device. */
export interface Services extends GameServices {
  billing: Billing;
}
