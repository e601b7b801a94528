import {gameClockText, parseClock, shotClockText} from './clockText';

test.each([
  [600_000, '10:00'],
  [599_901, '10:00'],
  [599_900, '09:59'],
  [60_000, '01:00'],
  [59_950, '01:00'],
  [59_900, '59.9'],
  [5800, '5.8'],
  [40, '0.1'],
  [0, '0.0'],
])('the game clock shows %i ms as %s', (ms, text) => {
  expect(gameClockText(ms)).toBe(text);
});

test.each([
  [24_000, '24'],
  [23_001, '24'],
  [5001, '6'],
  [5000, '5'],
  [4950, '5'],
  [4900, '4.9'],
  [1, '0.1'],
  [0, '0.0'],
])('the shot clock shows %i ms as %s', (ms, text) => {
  expect(shotClockText(ms)).toBe(text);
});

test.each([
  ['4:12', 252_000],
  [' 04:12 ', 252_000],
  ['4 12', 252_000],
  ['4;12', 252_000],
  ['0:05.8', 5800],
  [':30', 30_000],
  ['5.8', 5800],
  ['5,8', 5800],
  ['.3', 300],
  ['14', 14_000],
  ['0', 0],
  ['4.12', 'ambiguousTime'],
  ['412', 'ambiguousTime'],
  ['4:75', 'notATime'],
  ['-1', 'notATime'],
  ['soon', 'notATime'],
  ['', 'notATime'],
])('typing "%s" gives %s', (typed, result) => {
  expect(parseClock(typed)).toBe(result);
});
