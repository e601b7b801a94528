import {timeoutAllowance} from '../rules/periods';
import {isPeriodOver} from './clocks';
import {shownSeconds} from './clockText';
import {MAX_PERIOD} from './limits';
import {opponent, type Game, type Player, type Team} from './model';
import {inPlayingOrder, playerTotals, totalsOf} from './totals';

export type Score = Record<Team, number>;

export function periodScore(game: Game, period: number): Score {
  const {home, away} = totalsOf(game);
  return {
    home: home.pointsByPeriod[period - 1] ?? 0,
    away: away.pointsByPeriod[period - 1] ?? 0,
  };
}

/** The last period that has to be shown for the entries to add up. */
export function lastRecordedPeriod({events, currentPeriod}: Game): number {
  return events.reduce(
    (last, {period, undone}) => (undone ? last : Math.max(last, period)),
    currentPeriod,
  );
}

/**
 * A finished game with its clock where play ended. Sync can join one device's
 * ending with another's entries from a later period.
 */
export function caughtUp(game: Game): Game {
  if (game.status !== 'finished') {
    return game;
  }
  const later = game.events.filter(
    ({period, undone}) => !undone && period > game.currentPeriod,
  );
  // A foul in a break counts in a period that may never have begun.
  const reached = later.filter(({type}) => type !== 'foul');
  const last = later
    .filter(entry => reached.some(({period}) => period === entry.period))
    .sort(inPlayingOrder)
    .at(-1);
  return last
    ? {...game, currentPeriod: last.period, gameClockMs: last.gameClockMs}
    : game;
}

/** The result, which a forfeit or a default may set apart from the points scored. */
export function finalScore(game: Game): Score {
  const {home, away} = totalsOf(game);
  const score = {home: home.points, away: away.points};
  if (!game.walkover) {
    return score;
  }
  const {kind, loser} = game.walkover;
  const winner = opponent(loser);
  if (kind === 'default' && score[winner] > score[loser]) {
    return score;
  }
  return {home: 0, away: 0, [winner]: kind === 'forfeit' ? 20 : 2};
}

/** The count on the board. Overtimes carry on from the last regular period. */
export function teamFouls(
  game: Game,
  team: Team,
  period = game.currentPeriod,
): number {
  const first = Math.min(period, game.profileSnapshot.periods);
  return totalsOf(game)
    [team].foulsByPeriod.slice(first - 1, period)
    .reduce((sum, fouls) => sum + fouls, 0);
}

export function isInBonus(
  game: Game,
  team: Team,
  period = game.currentPeriod,
): boolean {
  const {teamBonusThreshold} = game.profileSnapshot;
  return teamFouls(game, team, period) >= teamBonusThreshold;
}

export type FoulState = 'clear' | 'warning' | 'out';

export function foulState(game: Game, playerId: string): FoulState {
  const {fouls, out} = playerTotals(game, playerId);
  if (out) {
    return 'out';
  }
  return fouls === game.profileSnapshot.playerFoulLimit - 1
    ? 'warning'
    : 'clear';
}

export function timeoutsUsed(game: Game, team: Team, period: number): number {
  const {firstPeriod, lastPeriod} = timeoutAllowance(
    game.profileSnapshot,
    period,
  );
  const {timeouts, carriedTimeouts} = totalsOf(game)[team];
  return [...timeouts.map(taken => taken.period), ...carriedTimeouts].filter(
    taken => taken >= firstPeriod && taken <= lastPeriod,
  ).length;
}

const LATE_SECONDS = 120;
const LATE_TIMEOUTS = 2;

export function timeoutsLeft(
  game: Game,
  team: Team,
  gameClockMs = game.gameClockMs,
  period = game.currentPeriod,
): number {
  const profile = game.profileSnapshot;
  const isLate = (inPeriod: number, clockMs: number): boolean =>
    inPeriod === profile.periods && shownSeconds(clockMs) <= LATE_SECONDS;
  let left =
    timeoutAllowance(profile, period).count - timeoutsUsed(game, team, period);
  if (isLate(period, gameClockMs)) {
    const takenLate = totalsOf(game)[team].timeouts.filter(taken =>
      isLate(taken.period, taken.gameClockMs),
    );
    left = Math.min(left, LATE_TIMEOUTS - takenLate.length);
  }
  return Math.max(0, left);
}

/** True before the last regular period, and afterwards while the score is level. */
export function hasNextPeriod(game: Game): boolean {
  const {home, away} = totalsOf(game);
  return (
    game.currentPeriod < game.profileSnapshot.periods ||
    (home.points === away.points && game.currentPeriod < MAX_PERIOD)
  );
}

export function isFullTime(game: Game): boolean {
  return (
    isPeriodOver(game) && game.currentPeriod >= game.profileSnapshot.periods
  );
}

/** A team's players in shirt order: 00, 0, 1, 2... */
export function rosterOf(game: Pick<Game, 'players'>, team: Team): Player[] {
  return game.players
    .filter(player => player.team === team)
    .sort((a, b) => +a.number - +b.number || b.number.length - a.number.length);
}

export function findPlayer(game: Game, id: string | null): Player | undefined {
  return game.players.find(player => player.id === id);
}
