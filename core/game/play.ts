import {correct, countInNextPeriod} from './commands/corrections';
import * as entries from './commands/entries';
import * as lifecycle from './commands/lifecycle';
import {addPlayer, editPlayer} from './commands/players';
import {takeOver} from './commands/takeover';
import * as timing from './commands/timing';
import type {Command, CommandType, Handler, Refusal} from './commands/types';
import {keepTime, redo, undo} from './commands/undo';
import type {Cue} from './cues';
import {foulCues} from './foulCues';
import {MAX_ENTRIES} from './limits';
import {nextStamp} from './log';
import type {Game, Moment} from './model';
import {settle} from './settle';

const HANDLERS: {[Type in CommandType]: Handler<Type>} = {
  tick: game => game,
  startStop: timing.startStop,
  holdShot: timing.holdShot,
  resetShot: timing.resetShot,
  playOn: timing.playOn,
  setClocks: timing.setClocks,
  nudgeClock: timing.nudgeClock,
  endPeriod: timing.endPeriod,
  nextPeriod: timing.nextPeriod,
  ...entries,
  undo,
  redo,
  keepTime,
  correct,
  countInNextPeriod,
  takeOver,
  addPlayer,
  editPlayer,
  swapSides: lifecycle.swapSides,
  renameTeams: lifecycle.renameTeams,
  describe: lifecycle.describe,
  finish: lifecycle.finish,
  reopen: lifecycle.reopen,
};

const ALLOWED_WHEN_FINISHED: CommandType[] = [
  'correct',
  'insert',
  'undo',
  'redo',
  'addPlayer',
  'editPlayer',
  'renameTeams',
  'describe',
  'reopen',
];

export interface Outcome {
  /** Brought up to date even if the command was refused. */
  game: Game;
  cues: Cue[];
  refusal: Refusal | null;
}

function handle<Type extends CommandType>(
  game: Game,
  command: Command<Type>,
  now: Moment,
): Game | Refusal {
  if (
    game.status === 'finished' &&
    !ALLOWED_WHEN_FINISHED.includes(command.type)
  ) {
    return 'gameFinished';
  }
  const result = HANDLERS[command.type](game, command, now);
  const overflows =
    typeof result !== 'string' &&
    result.events.length > Math.max(MAX_ENTRIES, game.events.length);
  return overflows ? 'gameFull' : result;
}

function commandCues(
  before: Game,
  after: Game,
  {type}: Command,
  at: number,
): Cue[] {
  if (type === 'endPeriod') {
    return [{kind: 'periodEnd', at}];
  }
  return type === 'takeOver' ? [] : foulCues(before, after, at);
}

/** The one way in which a game changes. */
export function play(previous: Game, command: Command, now: Moment): Outcome {
  const {game, cues} = settle(previous, now);
  const result = handle(game, command, now);
  if (typeof result === 'string') {
    return {game, cues, refusal: result};
  }
  if (result === game) {
    return {game, cues, refusal: null};
  }
  const after = settle(result, now);
  const updatedAt = nextStamp(game.updatedAt, now);
  return {
    game: {...after.game, updatedAt},
    cues: [
      ...cues,
      ...commandCues(game, result, command, now.mono),
      ...after.cues,
    ],
    refusal: null,
  };
}
