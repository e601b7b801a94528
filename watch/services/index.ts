import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {queued} from 'services/haptics/queue';
import {lifecycle} from 'services/lifecycle';
import {time} from 'services/time';
import {watchLink} from 'services/watchLink';
import type {WatchServices} from './types';
import {wrist} from './wrist';

const nothing = async (): Promise<void> => {};

export const services: WatchServices = {
  time,
  // Named apart from the phone's, with which it shares a browser in the preview.
  storage: createAsyncStorage('basketball-referee-watch'),
  haptics: queued(wrist, time),
  // The watch stays awake for each cue and plays it itself, so it schedules no notification.
  alerts: {
    askPermission: wrist.askPermission,
    schedule: nothing,
    cancel: nothing,
  },
  lifecycle,
  keepAwake: wrist.setGameLive,
  wrist,
  watchLink,
};
