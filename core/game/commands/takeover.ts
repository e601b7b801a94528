import {periodLengthMs, timeoutAllowance} from '../../rules/periods';
import {withPending} from '../clocks';
import {MAX_CARRIED, MAX_PERIOD} from '../limits';
import {logEntry} from '../log';
import {TEAMS, type Carried, type Game, type Team} from '../model';
import {teamFouls, timeoutsUsed} from '../standing';
import {playerTotals, totalsOf} from '../totals';
import {readyAt} from './timing';
import type {Handler} from './types';

/** The totals that the game's own entries give for a period. */
export function standingIn(game: Game, period: number): Carried {
  const side = (team: Team): Carried[Team] => ({
    points: totalsOf(game)[team].points,
    fouls: teamFouls(game, team, period),
    timeouts: timeoutsUsed(game, team, period),
  });
  return {
    home: side('home'),
    away: side('away'),
    playerFouls: Object.fromEntries(
      game.players.map(({id}) => [id, playerTotals(game, id).fouls]),
    ),
  };
}

function shortfall(standing: Carried, recorded: Carried): Carried {
  const side = (team: Team): Carried[Team] => ({
    points: standing[team].points - recorded[team].points,
    fouls: standing[team].fouls - recorded[team].fouls,
    timeouts: standing[team].timeouts - recorded[team].timeouts,
  });
  const playerFouls = Object.entries(recorded.playerFouls)
    .map(([id, fouls]) => [id, (standing.playerFouls[id] ?? fouls) - fouls])
    .filter(([, missing]) => missing !== 0);
  return {
    home: side('home'),
    away: side('away'),
    playerFouls: Object.fromEntries(playerFouls),
  };
}

export const takeOver: Handler<'takeOver'> = (game, command, now) => {
  const {period, standing} = command;
  const profile = game.profileSnapshot;
  const gameClockMs = command.gameClockMs ?? periodLengthMs(profile, period);
  const inRange = (value: number, min: number, max: number): boolean =>
    Number.isInteger(value) && value >= min && value <= max;
  if (!inRange(period, game.currentPeriod, MAX_PERIOD)) {
    return 'periodOutOfRange';
  }
  if (!inRange(gameClockMs, 0, periodLengthMs(profile, period))) {
    return 'gameClockOutOfRange';
  }
  const allowed = timeoutAllowance(profile, period).count;
  if (TEAMS.some(team => standing[team].timeouts > allowed)) {
    return 'noTimeoutsLeft';
  }
  const carried = shortfall(standing, standingIn(game, period));
  const amounts = Object.values(carried).flatMap(part => Object.values(part));
  if (!amounts.every(amount => inRange(amount, 0, MAX_CARRIED))) {
    return 'badStanding';
  }
  if (command.gameClockMs === undefined && period === game.currentPeriod) {
    return logEntry(game, {type: 'takeover', carried, before: null}, now);
  }
  const logged = logEntry(
    game,
    {type: 'takeover', period, gameClockMs, carried},
    now,
  );
  return withPending(readyAt(logged, period, gameClockMs), {countdown: null});
};
