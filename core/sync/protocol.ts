import * as z from 'zod';
import type {Change} from './change';

export const epochSchema = z.string().regex(/^\d{1,9}-[\w-]{1,64}$/);
const stamp = z.number().int().min(0);

/** A place in a space's history. Its stamp means nothing in another epoch. */
export const cursorSchema = z.object({epoch: epochSchema, stamp});
export type Cursor = z.infer<typeof cursorSchema>;

export const pullReplySchema = z.object({
  /** Each is validated apart, so that one bad record holds up no other. */
  changes: z.array(z.unknown()),
  cursor: cursorSchema,
  more: z.boolean(),
  /** The server's time, later than every stamp in the space. */
  now: stamp,
});
export type PullReply = z.infer<typeof pullReplySchema>;

const verdictSchema = z.enum([
  'saved',
  'merged',
  'invalid',
  'tooLarge',
  'fromTheFuture',
]);
export type Verdict = z.infer<typeof verdictSchema>;

/** `merged` means that the server holds the change, and also something newer. */
export function isTaken(verdict: Verdict | undefined): boolean {
  return verdict === 'saved' || verdict === 'merged';
}

export const pushReplySchema = z.object({
  /** One for each change, in the order sent. */
  results: z.array(verdictSchema),
  /** The space's stamp before this push. */
  previous: stamp,
  cursor: cursorSchema,
});
export type PushReply = z.infer<typeof pushReplySchema>;

export type SyncFailure =
  /** No network, no answer in time, or an outage. */
  | 'unreachable'
  /** The receipt was not accepted. */
  | 'refused'
  /** The user deleted the cloud data since this device last synced. */
  | 'erased'
  | 'full'
  /** The server does not understand this app. */
  | 'incompatible';

export class SyncError extends Error {
  constructor(readonly failure: SyncFailure) {
    super(`Sync failed: ${failure}`);
  }
}

/** Each call rejects with a `SyncError`. */
export interface SyncClient {
  /** Safe to repeat. `epoch` keeps a late push out of a space deleted meanwhile. */
  push(changes: Change[], epoch?: string): Promise<PushReply>;
  /** One page of changes. Starts from the beginning if `since` is of another epoch. */
  pull(since: Cursor | null): Promise<PullReply>;
  /** Deletes everything that the space holds. */
  erase(): Promise<void>;
}
