import type {Cue} from './cues';
import {TEAMS, type Game} from './model';
import {isInBonus} from './standing';
import {playerTotals, totalsOf} from './totals';

/** Foul-outs and bonus entries that a change brought about, whatever the command. */
export function foulCues(before: Game, after: Game, at: number): Cue[] {
  if (before.events === after.events) {
    return [];
  }
  const period = after.currentPeriod;
  const players = after.players.filter(
    ({id}) => playerTotals(after, id).out && !playerTotals(before, id).out,
  );
  const coaches = TEAMS.filter(
    team =>
      totalsOf(after)[team].coachDisqualified &&
      !totalsOf(before)[team].coachDisqualified,
  ).map(team => ({team, id: null}));
  const inBonus = TEAMS.filter(
    team => isInBonus(after, team, period) && !isInBonus(before, team, period),
  );
  return [
    ...[...players, ...coaches].map(({team, id}): Cue => ({
      kind: 'foulOut',
      at,
      team,
      playerId: id,
    })),
    ...inBonus.map((team): Cue => ({kind: 'bonus', at, team})),
  ];
}
