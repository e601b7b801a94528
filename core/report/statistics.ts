import {nameKey, tidyName} from '../text/names';
import type {Digest} from './digest';

export const MEASURES = ['games', 'points', 'fouls', 'foulOuts'] as const;
export type Measure = (typeof MEASURES)[number];

/** A team's totals, or a player's. Names and the number are as in the latest game. */
export interface StatLine extends Record<Measure, number> {
  key: string;
  teamKey: string;
  team: string;
  player: {number: string; name: string | null} | null;
}

export interface Statistics {
  teams: StatLine[];
  players: StatLine[];
}

export interface Order {
  by: Measure | 'name';
  descending: boolean;
}

export interface Tally {
  /** Takes games newest first. */
  add(digest: Digest): void;
  read(): Statistics;
}

const NOTHING = {games: 0, points: 0, fouls: 0, foulOuts: 0};

/** Adds up games one by one, so that a long history can be taken in slices. */
export function createTally(): Tally {
  const lines = new Map<string, StatLine>();
  return {
    add(digest) {
      const played = new Set<StatLine>();
      const credit = (
        who: Omit<StatLine, Measure>,
        {points, fouls}: Pick<StatLine, 'points' | 'fouls'>,
        foulOuts: number,
      ): StatLine => {
        const line = lines.get(who.key) ?? {...who, ...NOTHING};
        lines.set(who.key, line);
        played.add(line);
        line.points += points;
        line.fouls += fouls;
        line.foulOuts += foulOuts;
        return line;
      };
      for (const side of digest) {
        const teamKey = nameKey(side.name);
        const {team} = credit(
          {key: teamKey, teamKey, team: tidyName(side.name), player: null},
          side,
          side.players.filter(({out}) => out).length,
        );
        for (const {number, name, out, ...figures} of side.players) {
          // A name key has no line break, so no two players can share a key by accident.
          const key = `${teamKey}\n${name ? nameKey(name) : `\n${number}`}`;
          credit({key, teamKey, team, player: {number, name}}, figures, +out);
        }
      }
      played.forEach(line => (line.games += 1));
    },

    read() {
      const all = [...lines.values()];
      return {
        teams: all.filter(line => !line.player),
        players: all.filter(line => line.player),
      };
    },
  };
}

/** Ignores case and accents, and puts 9 before 10. Players with no name come last. */
function alphabetKey({team, player}: StatLine): string {
  const own = player && (player.name ?? `\uffff${player.number}`);
  return nameKey(`${own ?? ''} ${team}`)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\d+/g, digits => digits.padStart(6, '0'));
}

/** Ties go by name. */
export function sortLines(
  lines: readonly StatLine[],
  {by, descending}: Order,
): StatLine[] {
  const sign = descending ? -1 : 1;
  return lines
    .map(line => ({line, name: alphabetKey(line)}))
    .sort((a, b) => {
      const byName = Number(a.name > b.name) - Number(a.name < b.name);
      return by === 'name'
        ? sign * byName
        : sign * (a.line[by] - b.line[by]) || byName;
    })
    .map(({line}) => line);
}
