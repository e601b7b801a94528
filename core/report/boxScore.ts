import {
  TEAMS,
  teamName,
  type Game,
  type GameEvent,
  type Player,
  type Team,
} from '../game/model';
import {finalScore, lastRecordedPeriod, rosterOf} from '../game/standing';
import {
  inPlayingOrder,
  playerTotals,
  totalsOf,
  type PlayerTotals,
  type TeamTotals,
} from '../game/totals';

export type PlayerLine = Player & PlayerTotals;

export interface TeamBox extends TeamTotals {
  name: string;
  /** Differs from `points` after a forfeit or a default. */
  result: number;
  players: PlayerLine[];
  /** Points that belong to no player, those of a takeover among them. */
  unassignedPoints: number;
  /** All that were charged to its players and its bench. */
  fouls: number;
}

export interface BoxScore extends Record<Team, TeamBox> {
  /** Every regular period and each overtime reached. */
  periods: {period: number; recorded: boolean}[];
  incidents: GameEvent[];
  takeovers: GameEvent[];
}

export function teamBox(game: Game, team: Team): TeamBox {
  const totals = totalsOf(game)[team];
  const players = rosterOf(game, team).map(player => ({
    ...player,
    ...playerTotals(game, player.id),
  }));
  const sum = (figure: 'points' | 'fouls'): number =>
    players.reduce((total, player) => total + player[figure], 0);
  return {
    ...totals,
    name: teamName(game, team),
    result: finalScore(game)[team],
    players,
    unassignedPoints: totals.points - sum('points'),
    fouls: sum('fouls') + totals.benchFouls.length,
    timeouts: [...totals.timeouts].sort(inPlayingOrder),
  };
}

/** A period is unrecorded if play never reached it, or a takeover skipped it. */
function periodsOf(game: Game, standing: GameEvent[]): BoxScore['periods'] {
  const recorded = new Set(standing.map(event => event.period));
  recorded.add(game.currentPeriod);
  const length = Math.max(
    game.profileSnapshot.periods,
    lastRecordedPeriod(game),
  );
  return Array.from({length}, (_, at) => ({
    period: at + 1,
    recorded: recorded.has(at + 1),
  }));
}

export function boxScoreOf(game: Game): BoxScore {
  const standing = game.events.filter(event => !event.undone);
  const ofType = (type: GameEvent['type']): GameEvent[] =>
    standing.filter(event => event.type === type).sort(inPlayingOrder);
  return {
    home: teamBox(game, 'home'),
    away: teamBox(game, 'away'),
    periods: periodsOf(game, standing),
    incidents: ofType('incident'),
    takeovers: ofType('takeover'),
  };
}

export function teamsOf(box: BoxScore): TeamBox[] {
  return TEAMS.map(team => box[team]);
}
