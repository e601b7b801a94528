import fc from 'fast-check';
import {Table} from '../game/testing/table';
import {reportFileName} from './fileName';

const {game} = new Table();
const named = (homeName: string, awayName: string) =>
  reportFileName({...game, homeName, awayName}, '2027-01-09-1800');

test.each([
  ['São Bento', 'U14 (B)', '2027-01-09-1800_Sao-Bento_U14-B.pdf'],
  ['../../a', 'A/B: "C"?', '2027-01-09-1800_a_A-B-C.pdf'],
  ['北京', '🏀', '2027-01-09-1800_home_away.pdf'],
])('%s against %s', (home, away, expected) => {
  expect(named(home, away)).toBe(expected);
});

test('any names give a short, plain file name', () => {
  const name = fc.string({unit: 'binary', maxLength: 30});
  fc.assert(
    fc.property(name, name, (home, away) =>
      /^[\w-]{1,80}\.pdf$/.test(named(home, away)),
    ),
    {seed: 1},
  );
});
