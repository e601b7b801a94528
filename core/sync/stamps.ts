import {gameChange, type Change} from './change';

export function latestStamp(change: Change): number {
  if (change.kind !== 'game' || !change.data) {
    return change.updatedAt;
  }
  const {players, events, detailsUpdatedAt, resultUpdatedAt} = change.data;
  return [...players, ...events].reduce(
    (latest, {updatedAt}) => Math.max(latest, updatedAt),
    Math.max(change.updatedAt, detailsUpdatedAt, resultUpdatedAt),
  );
}

/** Pulls back the stamps of a clock that runs ahead, which would otherwise win for years. */
export function capStamps(change: Change, now: number): Change {
  if (latestStamp(change) <= now) {
    return change;
  }
  const cap = <T extends {updatedAt: number}>(part: T): T =>
    part.updatedAt > now ? {...part, updatedAt: now} : part;
  if (change.kind !== 'game' || !change.data) {
    return cap(change);
  }
  const game = change.data;
  return gameChange({
    ...cap(game),
    detailsUpdatedAt: Math.min(game.detailsUpdatedAt, now),
    resultUpdatedAt: Math.min(game.resultUpdatedAt, now),
    players: game.players.map(cap),
    events: game.events.map(cap),
  });
}
