import {FEDERATION} from 'core/rules/presets';
import {launch} from 'data/redux/launch';
import {send} from 'data/redux/live/thunks';
import {createAppStore} from 'data/redux/store';
import {Device, memoryStorage} from 'data/testing/device';
import {startWatchInbox} from 'features/watchInbox';
import {createLocalLink, type Delivery} from 'services/watchLink/local';
import {createWatchStore, launchWatch} from '../store';
import {startWatchGame} from '../store/actions';

export const settle = () => jest.advanceTimersByTimeAsync(10);

/** A phone or a watch whose app can die between any two calls to its disk or its link. */
export class Side {
  device = new Device();
  /** On their way to the other side. */
  outgoing: Delivery[] = [];
  /** Outlives the app, as the Data Layer does. */
  link = this.newLink();
  store: any;
  wake: {at: number | null; fire(): void} = {at: null, fire() {}};
  diskFull = false;
  private life = {callsLeft: 0};

  constructor(private kind: 'phone' | 'watch') {}

  newLink() {
    return createLocalLink(delivery => this.outgoing.push(delivery));
  }

  get alive() {
    return this.life.callsLeft > 0;
  }

  get gameIds(): string[] {
    return this.store.getState().games.index.map(({id}: any) => id);
  }

  dieAfter(calls: number) {
    this.life.callsLeft = Math.min(calls, this.life.callsLeft);
  }

  async restart() {
    this.dieAfter(0);
    const life = (this.life = {callsLeft: Infinity});
    const mortal = (service: object) =>
      Object.fromEntries(
        Object.entries(service).map(([name, call]) => [
          name,
          (...args: unknown[]) =>
            life.callsLeft-- > 0 ? call(...args) : new Promise(() => {}),
        ]),
      );
    const disk = memoryStorage(this.device.disk);
    const services = this.device.services({
      storage: mortal({
        ...disk,
        setMany: (entries: Record<string, string>) =>
          this.diskFull
            ? Promise.reject(new Error('full'))
            : disk.setMany(entries),
      }),
      watchLink: mortal(this.link),
      wrist: {
        play: (pattern: number[]) => this.device.vibrations.push(pattern),
        wakeAt: (at: number | null) => (this.wake.at = at),
        onWake: (fire: () => void) => (this.wake.fire = fire),
      },
    });
    if (this.kind === 'watch') {
      this.store = createWatchStore(services);
      void launchWatch(this.store);
    } else {
      const store = (this.store = createAppStore(services));
      void launch(store).then(() => startWatchInbox(store));
    }
    await settle();
    return this;
  }
}

export class Pair {
  phone = new Side('phone');
  watch = new Side('watch');

  async restart() {
    await this.phone.restart();
    await this.watch.restart();
    return this;
  }

  /** Delivers everything in order until both sides fall silent. */
  async meet() {
    const {phone, watch} = this;
    await settle();
    for (
      let turns = 0;
      phone.outgoing.length + watch.outgoing.length;
      turns++
    ) {
      expect(turns).toBeLessThan(20);
      watch.outgoing.splice(0).forEach(phone.link.receive);
      phone.outgoing.splice(0).forEach(watch.link.receive);
      await settle();
    }
  }

  /** Plays a game on the watch that home wins by `baskets` threes, and gives its id. */
  async finishGame(baskets = 1): Promise<string> {
    const {dispatch, getState} = this.watch.store;
    dispatch(startWatchGame(FEDERATION));
    const {id} = getState().live.game;
    for (let made = 0; made < baskets; made++) {
      dispatch(send({type: 'score', team: 'home', playerId: null, points: 3}));
    }
    dispatch(send({type: 'finish'}));
    await settle();
    return id;
  }
}
