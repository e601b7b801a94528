import {TIP_OFF} from 'core/game/testing/table';
import {createLocalBilling} from 'services/billing/local';
import type {KeyValueStore} from 'services/storage/types';
import {launch} from '../redux/launch';
import {createAppStore} from '../redux/store';

export function memoryStorage(disk: Map<string, string>): KeyValueStore {
  return {
    getItem: async key => disk.get(key) ?? null,
    getAllKeys: async () => [...disk.keys()],
    setMany: async entries =>
      Object.entries(entries).forEach(([key, text]) => disk.set(key, text)),
    removeMany: async keys => keys.forEach(key => disk.delete(key)),
  };
}

/** A phone for tests under `jest.useFakeTimers()`. Its disk and clocks outlive each launch. */
export class Device {
  disk = new Map<string, string>();
  boot: number | null = 1;
  /** Added to Jest's clock: sleep adds to both, a change of date to `wall` alone. */
  offsets = {mono: 1_000_000 - Date.now(), wall: TIP_OFF - Date.now()};
  vibrations: (readonly number[])[] = [];
  alert: any = null;
  awake = false;
  private listeners: ((inForeground: boolean) => void)[] = [];

  read = () => ({
    mono: Date.now() + this.offsets.mono,
    wall: Date.now() + this.offsets.wall,
    boot: this.boot,
  });

  services(overrides: object = {}): any {
    return {
      time: {
        read: this.read,
        touchedAt: (timestamp: number) => timestamp,
        defer: (task: () => void) => setTimeout(task, 0),
      },
      storage: memoryStorage(this.disk),
      haptics: {play: (pattern: number[]) => this.vibrations.push(pattern)},
      alerts: {
        askPermission: async () => {},
        schedule: async (alert: object) => (this.alert = alert),
        cancel: async () => (this.alert = null),
      },
      lifecycle: {
        onChange: (listener: (inForeground: boolean) => void) => {
          this.listeners.push(listener);
          return () => {};
        },
      },
      keepAwake: (on: boolean) => (this.awake = on),
      billing: createLocalBilling(),
      ...overrides,
    };
  }

  async launch(overrides: object = {}) {
    const store = createAppStore(this.services(overrides));
    let outcome: string | undefined;
    void launch(store).then(result => (outcome = result));
    await jest.advanceTimersByTimeAsync(0);
    while (!outcome) {
      await jest.advanceTimersByTimeAsync(100);
    }
    return Object.assign(store, {outcome});
  }

  /** Time passes with no timer running, as in device sleep or with the app dead. */
  sleep(seconds: number) {
    this.offsets.mono += seconds * 1000;
    this.offsets.wall += seconds * 1000;
  }

  setForeground(inForeground: boolean) {
    this.listeners.forEach(listener => listener(inForeground));
  }

  /** Ends the app with no warning. It clears every timer, other devices' too. */
  kill() {
    const now = Date.now();
    // This also puts Jest's clock back to its start.
    jest.clearAllTimers();
    jest.setSystemTime(now);
    this.listeners = [];
  }
}
