import {periodLengthMs} from '../../rules/periods';
import {findEntry, latestEntries, logEntry, reviseEntry} from '../log';
import type {EntryFacts, EventType, Game, GameEvent} from '../model';
import {checkEntry, latestPeriodFor} from './checkEntry';
import type {Handler} from './types';

type FactName = keyof EntryFacts;
const ALWAYS: FactName[] = ['undone', 'period', 'gameClockMs'];

/** Entries missing here moved the clocks or another entry, and only Undo reverses them. */
const CORRECTABLE: Partial<Record<EventType, FactName[]>> = {
  score: [...ALWAYS, 'team', 'playerId', 'points'],
  foul: [...ALWAYS, 'team', 'playerId', 'foulKind'],
  timeout: [...ALWAYS, 'team'],
  possession: [...ALWAYS, 'team'],
  incident: [...ALWAYS, 'note'],
  shotReset: ALWAYS,
};

export function correctableFacts(type: EventType): FactName[] {
  return CORRECTABLE[type] ?? [];
}

function pick(event: GameEvent, names: FactName[]): Partial<EntryFacts> {
  return Object.fromEntries(names.map(name => [name, event[name]]));
}

export const correct: Handler<'correct'> = (game, {eventId, changes}, now) => {
  const original = findEntry(game, eventId);
  if (!original || !CORRECTABLE[original.type]) {
    return 'notCorrectable';
  }
  const revised = {...original, ...changes};
  // An entry moved into a shorter period keeps a time that exists there.
  revised.gameClockMs =
    changes.gameClockMs ??
    Math.min(
      original.gameClockMs,
      periodLengthMs(game.profileSnapshot, revised.period),
    );
  const changed = correctableFacts(original.type).filter(
    name => revised[name] !== original[name],
  );
  if (changed.length === 0) {
    return game;
  }
  const to = pick(revised, changed);
  const onlyVoids = changed.length === 1 && to.undone === true;
  const revision = {eventId, from: pick(original, changed), to};
  return (
    (onlyVoids ? null : checkEntry(game, {...original, ...to})) ??
    logEntry(
      reviseEntry(game, eventId, to, now),
      {type: 'correction', before: null, revision},
      now,
    )
  );
};

/** The foul just entered after a period's end, which may belong to the break. */
export function breakFoul(game: Game): GameEvent | undefined {
  const [last] = latestEntries(game, 1);
  return last?.type === 'foul' &&
    last.before?.gameClockMs === 0 &&
    last.period < latestPeriodFor(game, 'foul')
    ? last
    : undefined;
}

export const countInNextPeriod: Handler<'countInNextPeriod'> = (
  game,
  _,
  now,
) => {
  const eventId = breakFoul(game)?.id;
  const period = game.currentPeriod + 1;
  const gameClockMs = periodLengthMs(game.profileSnapshot, period);
  const changes = {period, gameClockMs};
  return eventId
    ? correct(game, {type: 'correct', eventId, changes}, now)
    : 'offerGone';
};
