import * as z from 'zod';
import {recordKey, type Revision} from './change';
import {cursorSchema} from './protocol';

const stamp = z.number().int().min(0);

/** What a device remembers of its exchanges with the server. */
export const ledgerSchema = z.object({
  cursor: cursorSchema.nullable(),
  /** By record key, the `updatedAt` that the server is known to hold. */
  shared: z.record(z.string(), stamp),
  /** By game id, where to pull from again once that game is no longer live. */
  parked: z.record(z.string(), stamp),
  /** Where the first record lies that this version of the app could not read. */
  unreadableAfter: stamp.nullable(),
});
export type Ledger = z.infer<typeof ledgerSchema>;

export const BLANK_LEDGER: Ledger = {
  cursor: null,
  shared: {},
  parked: {},
  unreadableAfter: null,
};

/** The queue is derived, so no crash can fall between a change and its queueing. */
export function queued<T extends Revision>(ledger: Ledger, held: T[]): T[] {
  return held.filter(
    revision => ledger.shared[recordKey(revision)] !== revision.updatedAt,
  );
}

export function rewind(ledger: Ledger, stamps: number[]): Ledger {
  const {cursor} = ledger;
  return {
    ...ledger,
    cursor: cursor && {...cursor, stamp: Math.min(cursor.stamp, ...stamps)},
  };
}

export function unpark(
  ledger: Ledger,
  isLive: (gameId: string) => boolean,
): Ledger {
  const parked = Object.entries(ledger.parked);
  const due = parked.filter(([id]) => !isLive(id)).map(([, after]) => after);
  return {
    ...rewind(ledger, due),
    parked: Object.fromEntries(parked.filter(([id]) => isLive(id))),
  };
}

/** An updated app may understand what an older one skipped. */
export function rereadUnreadable(ledger: Ledger): Ledger {
  const after = ledger.unreadableAfter;
  return after === null
    ? ledger
    : {...rewind(ledger, [after]), unreadableAfter: null};
}
