import {EDITION_RULES, type FoulKind} from '../rules/editions';
import type {RuleProfile} from '../rules/profile';
import {TEAMS, type Carried, type Game, type GameEvent} from './model';
import type {Team} from './model';

export interface PlayerTotals {
  points: number;
  /** Includes fouls brought in by a takeover, which have no entry. */
  fouls: number;
  foulEntries: GameEvent[];
  out: boolean;
  disqualified: boolean;
}

export interface TeamTotals {
  points: number;
  /** Both lists are indexed by period - 1, and may have gaps. */
  pointsByPeriod: number[];
  foulsByPeriod: number[];
  benchFouls: GameEvent[];
  coachDisqualified: boolean;
  timeouts: GameEvent[];
  /** The period of each time-out brought in by a takeover. */
  carriedTimeouts: number[];
}

export interface Totals extends Record<Team, TeamTotals> {
  players: Map<string, PlayerTotals>;
  /** Ids of fouls by players who were already out. */
  flagged: Set<string>;
  arrow: Team | null;
}

const blankPlayer = (): PlayerTotals => ({
  points: 0,
  fouls: 0,
  foulEntries: [],
  out: false,
  disqualified: false,
});
const blankTeam = (): TeamTotals => ({
  points: 0,
  pointsByPeriod: [],
  foulsByPeriod: [],
  benchFouls: [],
  coachDisqualified: false,
  timeouts: [],
  carriedTimeouts: [],
});
const UNUSED_PLAYER = blankPlayer();

function playerIn(totals: Totals, playerId: string): PlayerTotals {
  const player = totals.players.get(playerId) ?? blankPlayer();
  totals.players.set(playerId, player);
  return player;
}

function addTo(byPeriod: number[], period: number, amount: number): void {
  byPeriod[period - 1] = (byPeriod[period - 1] ?? 0) + amount;
}

function addPoints(team: TeamTotals, period: number, points: number): void {
  team.points += points;
  addTo(team.pointsByPeriod, period, points);
}

function countOf(fouls: GameEvent[], kinds: readonly FoulKind[]): number {
  return fouls.filter(foul => foul.foulKind && kinds.includes(foul.foulKind))
    .length;
}

function addCarried(
  totals: Totals,
  period: number,
  carried: Carried,
  profile: RuleProfile,
): void {
  for (const team of TEAMS) {
    const {points, fouls, timeouts} = carried[team];
    addPoints(totals[team], period, points);
    addTo(totals[team].foulsByPeriod, period, fouls);
    totals[team].carriedTimeouts.push(...Array(timeouts).fill(period));
  }
  for (const [playerId, fouls] of Object.entries(carried.playerFouls)) {
    const player = playerIn(totals, playerId);
    player.fouls += fouls;
    player.out = player.fouls >= profile.playerFoulLimit;
  }
}

function addBenchFoul(team: TeamTotals, foul: GameEvent): void {
  team.benchFouls.push(foul);
  team.coachDisqualified ||=
    foul.foulKind === 'D' ||
    countOf(team.benchFouls, ['C']) >= 2 ||
    team.benchFouls.length >= 3;
}

function addFoul(totals: Totals, foul: GameEvent, profile: RuleProfile): void {
  if (foul.team === null) {
    return;
  }
  if (foul.playerId === null) {
    addBenchFoul(totals[foul.team], foul);
    return;
  }
  const player = playerIn(totals, foul.playerId);
  player.fouls += 1;
  player.foulEntries.push(foul);
  player.disqualified ||= foul.foulKind === 'D';
  if (player.out) {
    totals.flagged.add(foul.id);
    return;
  }
  addTo(totals[foul.team].foulsByPeriod, foul.period, 1);
  const {accumulating} = EDITION_RULES[profile.edition];
  player.disqualified ||= countOf(player.foulEntries, accumulating) >= 2;
  player.out = player.disqualified || player.fouls >= profile.playerFoulLimit;
}

type Place = Pick<GameEvent, 'period' | 'gameClockMs' | 'seq'>;
type FoulPlace = Place & {foul: GameEvent};

/** Playing order, which differs from `seq` once entries are moved or inserted. */
export function inPlayingOrder(a: Place, b: Place): number {
  return a.period - b.period || b.gameClockMs - a.gameClockMs || a.seq - b.seq;
}

/** Time put back on the clock is played after the fouls already called, whatever their stamps. */
function keepBefore(places: FoulPlace[], edit: GameEvent): void {
  const putBack = edit.before && edit.gameClockMs > edit.before.gameClockMs;
  for (const place of putBack ? places : []) {
    if (place.period === edit.period) {
      place.gameClockMs = Math.max(place.gameClockMs, edit.gameClockMs);
    }
  }
}

function tally(events: GameEvent[], profile: RuleProfile): Totals {
  const totals: Totals = {
    home: blankTeam(),
    away: blankTeam(),
    players: new Map(),
    flagged: new Set(),
    arrow: null,
  };
  const fouls: FoulPlace[] = [];
  for (const event of events) {
    const {type, team, points, playerId} = event;
    if (event.undone) {
      continue;
    }
    if (type === 'score' && team && points) {
      addPoints(totals[team], event.period, points);
      if (playerId) {
        playerIn(totals, playerId).points += points;
      }
    } else if (type === 'foul') {
      const {period, gameClockMs, seq} = event;
      fouls.push({period, gameClockMs, seq, foul: event});
    } else if (type === 'clockEdit') {
      keepBefore(fouls, event);
    } else if (type === 'timeout' && team) {
      totals[team].timeouts.push(event);
    } else if (type === 'possession') {
      totals.arrow = team;
    } else if (event.carried) {
      addCarried(totals, event.period, event.carried, profile);
    }
  }
  fouls
    .sort(inPlayingOrder)
    .forEach(({foul}) => addFoul(totals, foul, profile));
  return totals;
}

const tallied = new WeakMap<GameEvent[], Totals>();

/** Everything that the entries add up to, counted once for each list of entries. */
export function totalsOf(game: Game): Totals {
  let totals = tallied.get(game.events);
  if (!totals) {
    totals = tally(game.events, game.profileSnapshot);
    tallied.set(game.events, totals);
  }
  return totals;
}

export function playerTotals(game: Game, playerId: string): PlayerTotals {
  return totalsOf(game).players.get(playerId) ?? UNUSED_PLAYER;
}
