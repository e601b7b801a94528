import {foulKindsFor} from '../../rules/editions';
import {periodLengthMs} from '../../rules/periods';
import {isPeriodOver} from '../clocks';
import {MAX_NOTE_LENGTH} from '../limits';
import type {Game, GameEvent} from '../model';
import {caughtUp, findPlayer, hasNextPeriod, timeoutsLeft} from '../standing';
import type {Refusal} from './types';

/** The last period that an entry can belong to. A foul in a break counts in the next. */
export function latestPeriodFor(game: Game, type: GameEvent['type']): number {
  const played = caughtUp(game);
  const inBreak =
    type === 'foul' && isPeriodOver(played) && hasNextPeriod(played);
  return played.currentPeriod + (inBreak ? 1 : 0);
}

function checkStamp(game: Game, entry: GameEvent): Refusal | null {
  const {type, period, gameClockMs} = entry;
  const last = latestPeriodFor(game, type);
  if (!Number.isInteger(period) || period < 1 || period > last) {
    return 'periodOutOfRange';
  }
  return Number.isInteger(gameClockMs) &&
    gameClockMs >= 0 &&
    gameClockMs <= periodLengthMs(game.profileSnapshot, period)
    ? null
    : 'gameClockOutOfRange';
}

function checkTimeout(game: Game, entry: GameEvent): Refusal | null {
  const others = {...game, events: game.events.filter(e => e.id !== entry.id)};
  return entry.team &&
    timeoutsLeft(others, entry.team, entry.gameClockMs, entry.period) > 0
    ? null
    : 'noTimeoutsLeft';
}

function checkContent(game: Game, entry: GameEvent): Refusal | null {
  const {team, playerId, points, foulKind, note} = entry;
  if (playerId !== null && findPlayer(game, playerId)?.team !== team) {
    return 'unknownPlayer';
  }
  if (note !== null && note.length > MAX_NOTE_LENGTH) {
    return 'noteTooLong';
  }
  switch (entry.type) {
    case 'score':
      return team && points ? null : 'incompleteEntry';
    case 'foul':
      if (!team || !foulKind) {
        return 'incompleteEntry';
      }
      return foulKindsFor(game.profileSnapshot.edition, playerId).includes(
        foulKind,
      )
        ? null
        : 'wrongFoulKind';
    case 'timeout':
      return checkTimeout(game, entry);
    case 'incident':
      return note?.trim() ? null : 'emptyNote';
    default:
      return null;
  }
}

/** Why an entry cannot stand in this game, whether it is new, late or corrected. */
export function checkEntry(game: Game, entry: GameEvent): Refusal | null {
  return checkStamp(game, entry) ?? checkContent(game, entry);
}
