import {gameClockText, shotClockText} from 'core/game/clockText';
import {findEntry} from 'core/game/log';
import {teamName, type Game, type GameEvent} from 'core/game/model';
import {findPlayer} from 'core/game/standing';
import {playerTotals, totalsOf} from 'core/game/totals';
import type {FoulKind} from 'core/rules/editions';
import {periodLabel} from 'core/rules/periods';

/** `name` reads in a sentence; `hint` fits under the letters on a key. */
export const FOUL_WORDS: Record<FoulKind, {name: string; hint: string}> = {
  P: {name: 'foul', hint: 'personal'},
  T: {name: 'technical', hint: 'technical'},
  U: {name: 'unsportsmanlike foul', hint: 'unsporting'},
  T1: {name: 'category 1 technical', hint: 'conduct'},
  T2: {name: 'category 2 technical', hint: 'delay'},
  DI: {name: 'disruptive foul', hint: 'disrupt.'},
  FL: {name: 'flagrant foul', hint: 'flagrant'},
  D: {name: 'disqualifying foul', hint: 'disqual.'},
  C: {name: 'coach technical', hint: 'coach'},
  B: {name: 'bench technical', hint: 'bench'},
  BD: {name: 'bench disqualification', hint: 'bench out'},
};

function ordinal(count: number): string {
  const endings = ['th', 'st', 'nd', 'rd'];
  const teen = Math.floor((count % 100) / 10) === 1;
  return `${count}${(!teen && endings[count % 10]) || 'th'}`;
}

function shirt(game: Game, event: GameEvent): string {
  const player = findPlayer(game, event.playerId);
  return player ? `#${player.number}` : '';
}

function foulName({foulKind, playerId}: GameEvent): string {
  return foulKind === 'D' && playerId === null
    ? 'coach disqualified'
    : FOUL_WORDS[foulKind ?? 'P'].name;
}

function foulCount(game: Game, event: GameEvent): string {
  const {fouls, foulEntries} = playerTotals(game, event.playerId ?? '');
  const at = foulEntries.indexOf(event);
  if (at < 0) {
    return '';
  }
  const nth = ordinal(fouls - foulEntries.length + at + 1);
  return totalsOf(game).flagged.has(event.id)
    ? `(${nth}, flagged: already out)`
    : `(${nth})`;
}

const joined = (...words: string[]): string => words.filter(Boolean).join(' ');

function correction(game: Game, {revision}: GameEvent): string {
  const target = revision && findEntry(game, revision.eventId);
  if (!target) {
    return 'Correction';
  }
  const was = {...target, ...revision.from};
  const now = {...target, ...revision.to};
  if (revision.to.undone !== undefined) {
    return `${now.undone ? 'Voided' : 'Restored'}: ${describe(game, now)}`;
  }
  const moved = stamp(game, was) !== stamp(game, now);
  const told = (event: GameEvent): string =>
    joined(moved ? stamp(game, event) : '', describe(game, event));
  return `Corrected: ${told(was)} → ${told(now)}`;
}

/** The entry in full, as the log gives it. */
function describe(game: Game, event: GameEvent): string {
  const side = event.team ? teamName(game, event.team) : '';
  const period = periodLabel(game.profileSnapshot, event.period);
  const shot = shotClockText(event.shotClockMs ?? 0);
  switch (event.type) {
    case 'score':
      return joined(side, shirt(game, event), `+${event.points}`);
    case 'foul':
      return joined(
        side,
        shirt(game, event),
        foulName(event),
        foulCount(game, event),
      );
    case 'timeout':
      return `${side} time-out`;
    case 'possession':
      return `Arrow to ${side}`;
    case 'shotReset':
      return `Shot clock reset to ${shot}`;
    case 'periodEnd':
      return `End of ${period}`;
    case 'periodStart':
      return `Start of ${period}`;
    case 'incident':
      return `Note: ${event.note}`;
    case 'clockEdit':
      return event.shotClockMs === event.before?.shotClockMs
        ? `Game clock set to ${gameClockText(event.gameClockMs)}`
        : `Clocks set to ${gameClockText(event.gameClockMs)} and ${shot}`;
    case 'takeover':
      return `Taken over, bringing in ${event.carried?.home.points}–${event.carried?.away.points}`;
    case 'correction':
      return correction(game, event);
  }
}

/** A few characters, for the Undo button. */
function brief(game: Game, event: GameEvent): string {
  // A team's name goes last, where a long one is cut.
  const by = (action: string): string =>
    event.playerId
      ? `${shirt(game, event)} ${action}`
      : `${action} ${teamName(game, event.team ?? 'home')}`;
  const kind = event.foulKind === 'P' ? 'foul' : event.foulKind;
  const period = periodLabel(game.profileSnapshot, event.period);
  return {
    score: by(`+${event.points}`),
    foul: by(`${kind}`),
    timeout: 'time-out',
    possession: 'arrow',
    shotReset: `reset ${shotClockText(event.shotClockMs ?? 0)}`,
    periodEnd: `end of ${period}`,
    periodStart: `start of ${period}`,
    incident: 'note',
    clockEdit: 'clock edit',
    takeover: 'takeover',
    correction: 'correction',
  }[event.type];
}

/** Such as "Q2 06:12". */
function stamp(
  game: Game,
  {period, gameClockMs}: Pick<GameEvent, 'period' | 'gameClockMs'>,
): string {
  return `${periodLabel(game.profileSnapshot, period)} ${gameClockText(gameClockMs)}`;
}

export const entryText = {describe, brief, stamp, undone: 'undone'};
