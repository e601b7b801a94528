import * as z from 'zod';
import {MAX_ENTRIES, MAX_PLAYERS} from '../../../core/game/limits';
import {decodeChange, type Change} from '../../../core/sync/change';
import {MAX_RECORDS_A_CALL} from '../../../core/sync/limits';
import {epochSchema, type Cursor} from '../../../core/sync/protocol';
import {Refusal} from '../refusal';

const pullQuerySchema = z.object({
  since: z
    .string()
    .regex(/^\d{1,15}$/)
    .default('0'),
  epoch: epochSchema.optional(),
});

const pushBodySchema = z.object({
  epoch: epochSchema.optional(),
  changes: z.custom<unknown[]>(Array.isArray),
});

function read<T>(schema: z.ZodType<T>, input: unknown): T {
  const parsed = schema.safeParse(input);
  if (!parsed.success) {
    throw new Refusal('malformed');
  }
  return parsed.data;
}

/** Without an epoch, `since` is taken to be of the present one. */
export function readPull(query: unknown, presentEpoch: string): Cursor {
  const {since, epoch = presentEpoch} = read(pullQuerySchema, query);
  return {epoch, stamp: Number(since)};
}

/** Leaves room for what several devices add to one game. */
const MERGED = 4;
const SHORTEST_ROW = 12;

/** Full validation lists every fault, which takes seconds for a million empty rows. */
function isPlausible(json: unknown): boolean {
  const {players = [], events = []} = Object(Object(json).data);
  return (
    Array.isArray(players) &&
    players.length <= 2 * MAX_PLAYERS * MERGED &&
    Array.isArray(events) &&
    events.length <= MAX_ENTRIES * MERGED &&
    events.every(
      row => typeof row?.[0] === 'string' && row.length >= SHORTEST_ROW,
    )
  );
}

export function readPush(body: unknown): {
  epoch: string | undefined;
  changes: (Change | null)[];
} {
  const {epoch, changes} = read(pushBodySchema, body);
  if (changes.length > MAX_RECORDS_A_CALL) {
    throw new Refusal('tooManyRecords');
  }
  return {
    epoch,
    changes: changes.map(json =>
      isPlausible(json) ? decodeChange(json) : null,
    ),
  };
}
