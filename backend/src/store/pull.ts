import {MAX_RECORDS_A_CALL} from '../../../core/sync/limits';
import type {Cursor, PullReply} from '../../../core/sync/protocol';
import {
  cursorAt,
  firstPage,
  pullStart,
  spaceTime,
} from '../../../core/sync/space';
import type {Database} from './schema';
import {startNewEpoch, type SpaceRow} from './spaces';

/** Its changes are JSON text as stored, which a pull never needs to parse. */
export type Page = PullReply & {changes: string[]};

export async function pull(
  db: Database,
  space: SpaceRow,
  since: Cursor | null,
): Promise<Page> {
  const start = pullStart(space, since);
  if (start > space.stamp) {
    // A device has seen a stamp that this database never issued: it was restored.
    await startNewEpoch(db, space.id);
    const renewed = await db
      .selectFrom('spaces')
      .selectAll()
      .where('id', '=', space.id)
      .executeTakeFirstOrThrow();
    return pull(db, renewed, null);
  }
  const now = spaceTime(space, Date.now());
  if (start === space.stamp) {
    return {changes: [], cursor: cursorAt(space, start), more: false, now};
  }
  const between = (last: number) =>
    db
      .selectFrom('records')
      .where('space_id', '=', space.id)
      .where('stamp', '>', start)
      .where('stamp', '<=', last)
      .orderBy('stamp');
  // Sizes first, so that no more bodies are read than fit the page.
  const sizes = await between(space.stamp)
    .select(['stamp', 'bytes'])
    .limit(MAX_RECORDS_A_CALL)
    .execute();
  const last = firstPage(sizes).at(-1)?.stamp ?? space.stamp;
  const rows = await between(last).select('body').execute();
  return {
    changes: rows.map(({body}) => body),
    cursor: cursorAt(space, last),
    more: last < space.stamp,
    now,
  };
}
