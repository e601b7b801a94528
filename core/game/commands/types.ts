import type {FoulKind} from '../../rules/editions';
import type {
  Carried,
  EntryFacts,
  Game,
  Moment,
  Points,
  Team,
  Walkover,
} from '../model';

export type ShotLength = 'full' | 'short';
export type ClockName = 'game' | 'shot';
/** The types of entry that can be inserted late. */
export type PlayType = 'score' | 'foul' | 'timeout' | 'incident';
export type Stamp = Pick<EntryFacts, 'period' | 'gameClockMs'>;

interface Commands {
  /** Only lets time pass. */
  tick: {};
  startStop: {};
  holdShot: {};
  resetShot: {length: ShotLength};
  playOn: {length: ShotLength};
  setClocks: {gameClockMs?: number; shotClockMs?: number};
  nudgeClock: {clock: ClockName; byMs: number};
  endPeriod: {};
  nextPeriod: {};
  score: {team: Team; playerId: string | null; points: Points};
  foul: {team: Team; playerId: string | null; foulKind: FoulKind};
  timeout: {team: Team};
  possession: {team: Team};
  incident: {note: string; openedAt: Stamp};
  undo: {};
  redo: {};
  keepTime: {};
  correct: {eventId: string; changes: Partial<EntryFacts>};
  insert: {entryType: PlayType; facts: Stamp & Partial<EntryFacts>};
  countInNextPeriod: {};
  /**
   * `standing` holds the totals as the table has them, not what to add. With no
   * time given, this period's clocks are left alone, and a later one starts full.
   */
  takeOver: {period: number; gameClockMs?: number; standing: Carried};
  addPlayer: {team: Team; number: string; name: string};
  editPlayer: {playerId: string; number: string; name: string};
  swapSides: {};
  renameTeams: Pick<Game, 'homeName' | 'awayName'>;
  describe: Pick<Game, 'competition' | 'venue' | 'referee'>;
  finish: {walkover?: Walkover};
  reopen: {};
}

export type CommandType = keyof Commands;
export type Command<T extends CommandType = CommandType> = {
  [Type in T]: {type: Type} & Commands[Type];
}[T];

export type Refusal =
  | 'gameFinished'
  | 'gameFull'
  | 'periodOver'
  | 'periodNotOver'
  | 'noNextPeriod'
  | 'noTimeoutsLeft'
  | 'noShotClock'
  | 'offerGone'
  | 'nothingToUndo'
  | 'gameClockOutOfRange'
  | 'shotClockOutOfRange'
  | 'periodOutOfRange'
  | 'notCorrectable'
  | 'incompleteEntry'
  | 'unknownPlayer'
  | 'wrongFoulKind'
  | 'emptyNote'
  | 'noteTooLong'
  | 'tooManyIncidents'
  | 'badStanding'
  | 'badNumber'
  | 'numberInUse'
  | 'nameMissing'
  | 'nameTooLong'
  | 'detailTooLong'
  | 'rosterFull';

/** Gets a game that is settled up to `now`. */
export type Handler<T extends CommandType> = (
  game: Game,
  command: Command<T>,
  now: Moment,
) => Game | Refusal;
