import fs from 'node:fs';
import path from 'node:path';
import {feedSchema} from './feed';
import {boxScore, replay} from './replay';

const folder = path.join(__dirname, '../../../shared/games');
const files = fs.existsSync(folder)
  ? fs.readdirSync(folder).filter(name => name.endsWith('.json'))
  : [];

const scoreOf = (feed: unknown): any =>
  boxScore('game', replay(feedSchema.parse(feed)));

function lumped(byPeriod: any[]) {
  const sum = (team: string) =>
    byPeriod.slice(4).reduce((total, period) => total + period[team], 0);
  return [...byPeriod.slice(0, 4), {home: sum('home'), away: sum('away')}];
}

if (files.length === 0) {
  console.warn('Skipped: the recorded games are not beside this checkout.');
}

for (const file of files) {
  test(`${file} gives its published box score`, () => {
    const feed = JSON.parse(fs.readFileSync(path.join(folder, file), 'utf8'));
    const {final, byPeriod, players, overtimesLumped} = feed.expected;
    const box = scoreOf(feed);
    expect(box.final).toEqual(final);
    expect(overtimesLumped ? lumped(box.byPeriod) : box.byPeriod).toEqual(
      byPeriod,
    );
    expect(box.players).toMatchObject(players);
  });
}

const feedOf = (...actions: object[]) => ({
  id: 'made-up',
  rosters: {home: ['0', '00'], away: ['7']},
  actions: actions.map(action => ({period: 1, team: 'home', ...action})),
});

test('a time-out stamped 0:00 is taken before the period ends', () => {
  const box = scoreOf(
    feedOf(
      {type: 'foul', clockMs: 0, player: '00', kind: 'P'},
      {type: 'timeout', clockMs: 0},
      {type: 'score', clockMs: 0, player: '0', points: 2},
      {type: 'periodEnd', clockMs: 0},
    ),
  );
  expect(box.teamFouls).toEqual([{home: 1, away: 0}]);
  expect(box.players.home).toEqual({
    '0': {points: 2, fouls: 0, out: false},
    '00': {points: 0, fouls: 1, out: false},
  });
});

test('a refused action is named', () => {
  const timeouts = [3, 2, 1].map(clockMs => ({type: 'timeout', clockMs}));
  expect(() => scoreOf(feedOf(...timeouts))).toThrow(
    /action 3 .*noTimeoutsLeft/,
  );
  expect(() =>
    scoreOf(feedOf({type: 'score', clockMs: 5, player: '9', points: 2})),
  ).toThrow(/action 1 .*no number 9/);
});
