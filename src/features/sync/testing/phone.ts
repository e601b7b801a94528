import {UNPAID} from 'core/access/entitlement';
import type {Command} from 'core/game/commands/types';
import {entitlementChanged} from 'data/redux/access';
import {amendOpenGame} from 'data/redux/games/amend';
import {loadGame} from 'data/redux/games/archive';
import {gameOpened} from 'data/redux/games/slice';
import {selectQueue} from 'data/redux/sync/replica';
import {syncTurnedOn} from 'data/redux/sync/slice';
import {selectSyncStatus} from 'data/redux/sync/status';
import {Device} from 'data/testing/device';
import {createMemorySyncClient, type MemorySpace} from 'services/sync/memory';
import {startSync} from '../startSync';

export const wait = (ms = 10_000) => jest.advanceTimersByTimeAsync(ms);

/** The app's own store and sync, on the in-memory client. For tests under fake timers. */
export class Phone extends Device {
  app: any;
  client;
  /** The time of each call to the server. */
  calls: number[] = [];

  constructor(space: MemorySpace) {
    super();
    this.client = createMemorySyncClient(space, () => this.read().wall);
  }

  private counted =
    (name: string) =>
    (...args: unknown[]) => {
      this.calls.push(Date.now());
      return this.client[name](...args);
    };

  cloud = () => ({
    push: this.counted('push'),
    pull: this.counted('pull'),
    erase: this.counted('erase'),
  });

  async open(overrides = {}) {
    this.app = await this.launch({cloud: this.cloud, ...overrides});
    startSync(this.app);
    return this;
  }

  async restart(overrides = {}) {
    this.kill();
    await this.open(overrides);
    await wait();
  }

  /** Dispatches, and gives sync the time to follow. */
  async do(...actions: unknown[]) {
    actions.forEach(action => this.app.dispatch(action));
    await wait();
    return this;
  }

  pay(token = 'ana') {
    const receipt = {store: 'local', token} as const;
    return this.do(entitlementChanged({...UNPAID, paid: true, receipt}));
  }

  async turnOn() {
    await this.pay();
    return this.do(syncTurnedOn());
  }

  game(id = 'game') {
    return this.app.dispatch(loadGame(id));
  }

  async amend(command: Command) {
    return this.do(gameOpened(await this.game()), amendOpenGame(command));
  }

  get state() {
    return this.app.getState();
  }
  get status() {
    return selectSyncStatus(this.state);
  }
  get queue() {
    return selectQueue(this.state).map(({id}) => id);
  }
}
