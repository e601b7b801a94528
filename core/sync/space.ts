// A server's rules for one user's space, shared by the backend and the in-memory client.
import {decodeChange, encodeChange, type Change} from './change';
import {
  MAX_CLOCK_SKEW_MS,
  MAX_RECORD_BYTES,
  PAGE_BYTES,
  utf8Length,
} from './limits';
import {covers, mergeChanges} from './merge';
import {SyncError, type Cursor, type Verdict} from './protocol';
import {latestStamp} from './stamps';

export interface Space {
  /** The last stamp issued. */
  stamp: number;
  /** How often the user has deleted the data. */
  erasures: number;
  /** Replaced when the space's history is rewound. */
  history: string;
}

export interface StoredRecord {
  body: string;
  bytes: number;
  stamp: number;
}

export function cursorAt(space: Space, stamp: number): Cursor {
  return {epoch: `${space.erasures}-${space.history}`, stamp};
}

/** Else the user's other devices would send everything up again. */
export function refuseIfErased(space: Space, epoch: string | undefined): void {
  if (epoch !== undefined && parseInt(epoch, 10) < space.erasures) {
    throw new SyncError('erased');
  }
}

export function pullStart(space: Space, since: Cursor | null): number {
  refuseIfErased(space, since?.epoch);
  return since?.epoch === cursorAt(space, 0).epoch ? since.stamp : 0;
}

export function spaceTime({stamp}: Pick<Space, 'stamp'>, wall: number): number {
  return Math.max(wall, stamp + 1);
}

/** The leading records that fill a page; never none, if there are any. */
export function firstPage<T extends {bytes: number}>(records: T[]): T[] {
  let bytes = 0;
  return records.filter(
    (record, at) => (bytes += record.bytes) <= PAGE_BYTES || at === 0,
  );
}

export interface Admission {
  verdict: Verdict;
  /** What to store, unless the space already holds all of it. */
  record?: StoredRecord;
}

export function admit(
  change: Change,
  heldBody: string | undefined,
  space: Pick<Space, 'stamp'>,
  wall: number,
): Admission {
  const now = spaceTime(space, wall);
  const latest = latestStamp(change);
  if (latest > Math.max(now, wall + MAX_CLOCK_SKEW_MS)) {
    return {verdict: 'fromTheFuture'};
  }
  const held = heldBody ? decodeChange(JSON.parse(heldBody)) : null;
  const merged = mergeChanges(held, change);
  const verdict = covers(change, merged) ? 'saved' : 'merged';
  if (merged === held) {
    return {verdict};
  }
  const body = encodeChange(merged);
  const bytes = utf8Length(body);
  return bytes > MAX_RECORD_BYTES
    ? {verdict: 'tooLarge'}
    : {verdict, record: {body, bytes, stamp: Math.max(now, latest)}};
}
