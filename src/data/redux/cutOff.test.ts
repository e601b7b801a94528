import {FREE_GAMES} from 'core/access/gates';
import type {Game} from 'core/game/model';
import {commandFrom} from 'core/game/testing/moves';
import {setupWith} from 'core/game/testing/table';
import {Device, memoryStorage} from '../testing/device';
import {selectFreeGamesUsed} from './access';
import {loadGame} from './games/archive';
import {send, startGame} from './live/thunks';

jest.useFakeTimers();

const CUTS = 1000;
const CUTS_ON_ONE_DISK = 20;

let seed = 2027;
const random = (below: number) => (seed = (seed * 48271) % 2147483647) % below;
const pause = (ms: number) => new Promise(resolve => setTimeout(resolve, ms));

/** Every game as the app held it at one instant, by id. */
type Games = Map<string, Game>;

/** A slow disk that fails one call in six: before a write lands, or after it. */
function faultyStorage(
  device: Device,
  held: () => Games,
  onDisk: (games: Games) => void,
) {
  const storage = memoryStorage(device.disk);
  const mayFail = async () => {
    await pause(random(20));
    if (random(12) === 0) {
      throw new Error('I/O error');
    }
  };
  const failures = new Map<string, number>();
  return {
    ...storage,
    async getItem(key: string) {
      failures.set(key, (failures.get(key) ?? 0) + 1);
      await (failures.get(key)! < 3 && mayFail());
      return storage.getItem(key);
    },
    async setMany(entries: Record<string, string>) {
      const games = held();
      await mayFail();
      await storage.setMany(entries);
      onDisk(games);
      await mayFail();
    },
  };
}

async function gamesIn(store: any): Promise<Games> {
  const {live, games} = store.getState();
  const reading = Promise.all(
    games.index.map(({id}: Game) => store.dispatch(loadGame(id))),
  );
  await jest.advanceTimersByTimeAsync(0);
  const found = [...(await reading), live.game].filter(Boolean) as Game[];
  return new Map(found.map(game => [game.id, game]));
}

/** Launches, plays a little, and is cut off. Gives the games at the last write that landed. */
async function playAndCutOff(device: Device, before: Games): Promise<Games> {
  const held = new Map(before);
  let written = before;
  const storage = faultyStorage(
    device,
    () => new Map(held),
    games => (written = games),
  );
  const store = await device.launch({storage});
  const note = () => {
    const {game} = store.getState().live;
    return game && held.set(game.id, game);
  };
  store.subscribe(note);
  note();
  for (let taps = random(8); taps >= 0; taps--) {
    const {game} = store.getState().live;
    if (!game) {
      store.dispatch(startGame(setupWith()));
    } else if (random(15) === 0) {
      store.dispatch(send({type: 'tick'}));
      store.dispatch(send({type: 'finish'}));
      held.set(game.id, {...held.get(game.id)!, status: 'finished'});
    } else {
      store.dispatch(
        send(commandFrom(game, [random(999), random(999), random(999)])),
      );
    }
    await jest.advanceTimersByTimeAsync(random(4) ? random(30) : random(900));
  }
  device.kill();
  return written;
}

const essence = (games: Games) =>
  Object.fromEntries(
    [...games].map(([id, {status, events, players}]) => [
      id,
      {status, events, players},
    ]),
  );

test(`after each of ${CUTS} cuts, every entry whose write finished is there, in whole games`, async () => {
  let entries = 0;
  for (let disk = 0; disk < CUTS / CUTS_ON_ONE_DISK; disk++) {
    const device = new Device();
    let games: Games = new Map();
    for (let cut = 0; cut < CUTS_ON_ONE_DISK; cut++) {
      const written = await playAndCutOff(device, games);
      // A new boot keeps the time since the cut from adding a period's end.
      device.boot! += 1;
      const store = await device.launch({
        storage: memoryStorage(new Map(device.disk)),
      });
      games = await gamesIn(store);
      device.kill();
      expect(essence(games)).toEqual(essence(written));
      expect(store.getState().storageHealth.problems).toEqual([]);
      expect(selectFreeGamesUsed(store.getState())).toBe(Math.min(games.size, FREE_GAMES));
    }
    entries += [...games.values()].flatMap(game => game.events).length;
  }
  expect(entries).toBeGreaterThan(CUTS);
}, 300_000);
