import type * as z from 'zod';
import type {TimeService} from '../time/types';
import {seal, unseal} from './envelope';
import type {KeyValueStore} from './types';
import {createWriteQueue} from './writeQueue';

const READ_RETRIES_MS = [100, 400, 1500];

export type ProblemKind = 'damaged' | 'newer' | 'unreadable';
export interface StorageProblem {
  key: string;
  kind: ProblemKind;
}

export type Read<T> =
  {status: 'ok'; value: T} | {status: 'missing' | ProblemKind};

export interface VaultListener {
  beforeBatch(): void;
  onFailing(failing: boolean): void;
  onProblem(problem: StorageProblem): void;
}

/** The one way to storage: versioned, validated, and never writing over what it could not read. */
export interface Vault {
  read<T>(key: string, schema: z.ZodType<T>): Promise<Read<T>>;
  /** Null if the keys cannot be read. */
  keys(prefix: string): Promise<string[] | null>;
  write(key: string, json: string): void;
  /** Writes even over what could not be read, for a value known to be its successor. */
  supersede(key: string, json: string): void;
  remove(key: string): void;
  /** Asks for a batch, for changes that `beforeBatch` will bring. */
  schedule(): void;
  /** Resolves when every change so far is on disk. */
  saved(): Promise<void>;
  listen(listener: VaultListener): void;
}

async function withRetries<T>(read: () => Promise<T>): Promise<T> {
  for (const delayMs of READ_RETRIES_MS) {
    try {
      return await read();
    } catch {
      await new Promise(resolve => setTimeout(resolve, delayMs));
    }
  }
  return read();
}

export function createVault(storage: KeyValueStore, time: TimeService): Vault {
  let listener: VaultListener | undefined;
  const untouchable = new Set<string>();
  const changeCounts = new Map<string, number>();
  const queue = createWriteQueue({
    storage,
    defer: time.defer,
    beforeBatch: () => listener?.beforeBatch(),
    onFailing: failing => listener?.onFailing(failing),
  });

  function report(key: string, kind: ProblemKind): {status: ProblemKind} {
    if (kind !== 'damaged') {
      untouchable.add(key);
    }
    listener?.onProblem({key, kind});
    return {status: kind};
  }

  function change(key: string, text: string | null): void {
    changeCounts.set(key, (changeCounts.get(key) ?? 0) + 1);
    untouchable.delete(key);
    queue.put(key, text);
  }

  async function latestText(key: string): Promise<string | null> {
    const unwritten = queue.unwritten.get(key);
    return unwritten === undefined ? storage.getItem(key) : unwritten;
  }

  async function read<T>(key: string, schema: z.ZodType<T>): Promise<Read<T>> {
    const changeCount = changeCounts.get(key);
    const text = await withRetries(() => latestText(key)).catch(() => {});
    if (changeCounts.get(key) !== changeCount) {
      return read(key, schema);
    }
    if (text === undefined) {
      return report(key, 'unreadable');
    }
    untouchable.delete(key);
    if (text === null) {
      return {status: 'missing'};
    }
    const unsealed = unseal(text, schema);
    if (unsealed.status === 'damaged' && !queue.unwritten.has(key)) {
      queue.put(`aside:${key}:${time.read().wall}`, text);
      queue.put(key, null);
    }
    return unsealed.status === 'ok' ? unsealed : report(key, unsealed.status);
  }

  async function keys(prefix: string): Promise<string[] | null> {
    const changes = [...queue.unwritten];
    const stored = await withRetries(() => storage.getAllKeys()).catch(
      () => {},
    );
    if (!stored) {
      listener?.onProblem({key: prefix, kind: 'unreadable'});
      return null;
    }
    const found = new Set(stored.filter(key => key.startsWith(prefix)));
    for (const [key, text] of [...changes, ...queue.unwritten]) {
      if (key.startsWith(prefix)) {
        found[text === null ? 'delete' : 'add'](key);
      }
    }
    return [...found];
  }

  return {
    read,
    keys,
    write(key, json) {
      if (!untouchable.has(key)) {
        change(key, seal(json));
      }
    },
    supersede: (key, json) => change(key, seal(json)),
    remove: key => change(key, null),
    schedule: queue.schedule,
    saved: queue.saved,
    listen(given) {
      listener = given;
    },
  };
}
