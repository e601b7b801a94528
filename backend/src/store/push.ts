import {recordKey, type Change} from '../../../core/sync/change';
import type {PushReply, Verdict} from '../../../core/sync/protocol';
import {admit, cursorAt, refuseIfErased} from '../../../core/sync/space';
import {Refusal} from '../refusal';
import type {Database} from './schema';
import {lockSpace, type SpaceRow} from './spaces';

export interface Push {
  spaceId: string;
  epoch: string | undefined;
  /** Null for one that did not validate. */
  changes: (Change | null)[];
  maxSpaceBytes: number;
}

/** Stores one change, and moves `space` on. */
async function store(
  trx: Database,
  space: SpaceRow,
  change: Change,
): Promise<Verdict> {
  const key = recordKey(change);
  const held = await trx
    .selectFrom('records')
    .select(['body', 'bytes'])
    .where('space_id', '=', space.id)
    .where('key', '=', key)
    .executeTakeFirst();
  const {verdict, record} = admit(change, held?.body, space, Date.now());
  if (record) {
    await trx
      .insertInto('records')
      .values({space_id: space.id, key, ...record})
      .onConflict(conflict =>
        conflict.columns(['space_id', 'key']).doUpdateSet(row => ({
          body: row.ref('excluded.body'),
          bytes: row.ref('excluded.bytes'),
          stamp: row.ref('excluded.stamp'),
        })),
      )
      .execute();
    space.stamp = record.stamp;
    space.bytes += record.bytes - (held?.bytes ?? 0);
  }
  return verdict;
}

/** One transaction, which has committed before the reply is given. */
export function push(db: Database, request: Push): Promise<PushReply> {
  return db.transaction().execute(async trx => {
    const before = await lockSpace(trx, request.spaceId);
    refuseIfErased(before, request.epoch);
    const space = {...before};
    const results: Verdict[] = [];
    for (const change of request.changes) {
      results.push(change ? await store(trx, space, change) : 'invalid');
    }
    const {id, stamp, bytes} = space;
    if (bytes > Math.max(before.bytes, request.maxSpaceBytes)) {
      throw new Refusal('full');
    }
    await trx
      .updateTable('spaces')
      .set({stamp, bytes})
      .where('id', '=', id)
      .execute();
    return {results, previous: before.stamp, cursor: cursorAt(space, stamp)};
  });
}
