import type {Vibrator} from './types';

export const vibrator: Vibrator = {
  // Safari and Firefox have no vibrate.
  play: pattern => navigator.vibrate?.([...pattern]),
};
