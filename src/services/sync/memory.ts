import {decodeChange, encodeChange, recordKey} from 'core/sync/change';
import type {Change} from 'core/sync/change';
import {CALL_TIMEOUT_MS, MAX_RECORDS_A_CALL} from 'core/sync/limits';
import {SyncError, type SyncClient, type Verdict} from 'core/sync/protocol';
import {
  admit,
  cursorAt,
  firstPage,
  pullStart,
  refuseIfErased,
  spaceTime,
  type Space,
  type StoredRecord,
} from 'core/sync/space';

/** One user's cloud data. Clients that share it are that user's devices. */
export interface MemorySpace extends Space {
  records: Map<string, StoredRecord>;
}

export interface MemorySyncClient extends SyncClient {
  /** What each call will do. Change it at any time. */
  behaviour: 'succeed' | 'timeOut' | 'refuse';
}

export function createMemorySpace(): MemorySpace {
  return {stamp: 0, erasures: 0, history: 'first', records: new Map()};
}

export function createMemorySyncClient(
  space = createMemorySpace(),
  wallTime: () => number = Date.now,
): MemorySyncClient {
  async function connect(): Promise<void> {
    if (client.behaviour === 'refuse') {
      throw new SyncError('refused');
    }
    if (client.behaviour === 'timeOut') {
      await new Promise<void>(done => setTimeout(done, CALL_TIMEOUT_MS));
      throw new SyncError('unreachable');
    }
  }

  function store(sent: Change): Verdict {
    const change = decodeChange(JSON.parse(encodeChange(sent)));
    if (!change) {
      return 'invalid';
    }
    const key = recordKey(change);
    const held = space.records.get(key)?.body;
    const {verdict, record} = admit(change, held, space, wallTime());
    if (record) {
      space.records.set(key, record);
      space.stamp = record.stamp;
    }
    return verdict;
  }

  const client: MemorySyncClient = {
    behaviour: 'succeed',
    async push(changes, epoch) {
      await connect();
      refuseIfErased(space, epoch);
      const previous = space.stamp;
      const results = changes.map(store);
      return {results, previous, cursor: cursorAt(space, space.stamp)};
    },
    async pull(since) {
      await connect();
      const start = pullStart(space, since);
      const waiting = [...space.records.values()]
        .filter(({stamp}) => stamp > start)
        .sort((a, b) => a.stamp - b.stamp);
      const page = firstPage(waiting.slice(0, MAX_RECORDS_A_CALL));
      const last = page.at(-1)?.stamp ?? space.stamp;
      return {
        changes: page.map(({body}): unknown => JSON.parse(body)),
        cursor: cursorAt(space, last),
        more: last < space.stamp,
        now: spaceTime(space, wallTime()),
      };
    },
    async erase() {
      await connect();
      space.records.clear();
      space.erasures += 1;
    },
  };
  return client;
}
