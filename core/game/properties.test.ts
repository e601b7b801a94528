import fc from 'fast-check';
import {undoTarget} from './commands/undo';
import {standingIn} from './commands/takeover';
import {TEAMS} from './model';
import {packedGameSchema, packGame} from './packing';
import {commandFrom, moves} from './testing/moves';
import {Table} from './testing/table';
import {playerTotals, totalsOf} from './totals';

type Moves = {dice: number[]; waitMs: number}[];

function played(list: Moves, afterEach?: (table: Table) => void) {
  const table = new Table(
    {periodMinutes: 1, overtimeMinutes: 1},
    'game',
    '4 5',
  );
  for (const {dice, waitMs} of list) {
    table.mono += waitMs;
    table.try(commandFrom(table.game, dice));
    afterEach?.(table);
  }
  return table;
}

const holds = (check: (list: Moves) => void) =>
  fc.assert(fc.property(moves, check), {seed: 2027, numRuns: 150});

test('undoing everything gives a new game', () =>
  holds(list => {
    const table = played(list);
    while (undoTarget(table.game)) {
      table.do('undo');
    }
    const fresh = played([]).game;
    expect(totalsOf(table.game)).toEqual(totalsOf(fresh));
    expect(standingIn(table.game, 1)).toEqual(standingIn(fresh, 1));
    expect(table.game.currentPeriod).toBe(1);
  }));

test('totals equal a naive count', () =>
  holds(list => {
    const {game} = played(list);
    const standing = game.events.filter(event => !event.undone);
    const sum = (amount: (event: any) => number) =>
      standing.reduce((total, event) => total + amount(event), 0);
    for (const team of TEAMS) {
      expect(totalsOf(game)[team].points).toBe(
        sum(
          e =>
            (e.team === team ? e.points : 0) + (e.carried?.[team].points ?? 0),
        ),
      );
    }
    for (const {id} of game.players) {
      expect(playerTotals(game, id)).toMatchObject({
        points: sum(e => (e.playerId === id ? e.points : 0)),
        fouls: sum(e => Number(e.playerId === id && e.type === 'foul')),
      });
    }
  }));

test('one long gap equals many short ones', () =>
  holds(list => {
    const [long, short] = [played(list), played(list)];
    long.wait(200);
    for (let step = 0; step < 160; step++) {
      short.wait(1.25);
    }
    expect(short.game).toEqual(long.game);
    expect(short.cues).toEqual(long.cues);
  }));

test('Redo at once after an Undo changes no total and no clock', () =>
  holds(list => {
    const table = played(list);
    const state = () => [
      table.board,
      table.game.currentPeriod,
      totalsOf(table.game).home.points,
    ];
    // With time still to give back, Redo gives that back too.
    if (undoTarget(table.game) && !table.game.pending.unwound) {
      const before = state();
      table.do('undo', 'redo');
      expect(state()).toEqual(before);
    }
  }));

test('every state that play can reach is stored and read back whole', () =>
  fc.assert(
    fc.property(moves, list => {
      played(list, ({game}) => {
        expect(game.gameClockMs).toBeGreaterThanOrEqual(0);
        const read = packedGameSchema.parse(JSON.parse(packGame(game)));
        expect(read.pending).toEqual(game.pending);
        expect(read.events.at(-1)).toEqual(game.events.at(-1));
      });
    }),
    {seed: 2027, numRuns: 40},
  ));
