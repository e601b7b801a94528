import {isPeriodOver, stopClocks, withPending} from '../clocks';
import {startCountdown} from '../countdown';
import {MAX_INCIDENTS} from '../limits';
import {append, draftEntry, type NewEntry} from '../log';
import type {Game, Moment} from '../model';
import {checkEntry} from './checkEntry';
import type {Handler, Refusal} from './types';

function enter(game: Game, entry: NewEntry, now: Moment): Game | Refusal {
  const event = draftEntry(game, entry, now);
  const full =
    event.type === 'incident' &&
    game.events.filter(({type}) => type === 'incident').length >= MAX_INCIDENTS;
  return full
    ? 'tooManyIncidents'
    : (checkEntry(game, event) ?? append(game, event));
}

export const score: Handler<'score'> = (game, command, now) => {
  const {team, playerId, points} = command;
  return enter(game, {type: 'score', team, playerId, points}, now);
};

export const foul: Handler<'foul'> = (game, command, now) => {
  const {team, playerId, foulKind} = command;
  return enter(game, {type: 'foul', team, playerId, foulKind}, now);
};

export const possession: Handler<'possession'> = (game, {team}, now) =>
  enter(game, {type: 'possession', team, before: null}, now);

export const incident: Handler<'incident'> = (game, {note, openedAt}, now) => {
  // The period may have been undone while the note was being typed.
  const stamp = openedAt.period <= game.currentPeriod ? openedAt : {};
  return enter(game, {type: 'incident', note: note.trim(), ...stamp}, now);
};

export const insert: Handler<'insert'> = (game, {entryType, facts}, now) =>
  enter(game, {...facts, type: entryType, undone: false, before: null}, now);

export const timeout: Handler<'timeout'> = (game, {team}, now) => {
  if (isPeriodOver(game)) {
    return 'periodOver';
  }
  const event = draftEntry(game, {type: 'timeout', team}, now);
  const at = now.mono;
  return (
    checkEntry(game, event) ??
    withPending(stopClocks(append(game, event), at), {
      countdown: startCountdown('timeout', event.id, at),
      shotExpiredAt: null,
      halt: game.clockRunning
        ? {eventId: event.id, at, resumedAt: null}
        : game.pending.halt,
    })
  );
};
