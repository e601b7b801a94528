import {keepAwake} from 'services/awake';
import {vibrator} from 'services/haptics';
import type {Wrist} from './types';

/** A page's own timers keep running, so it needs no waking. */
export const wrist: Wrist = {
  ...vibrator,
  askPermission: async () => {},
  setGameLive: keepAwake,
  wakeAt() {},
  onWake() {},
};
