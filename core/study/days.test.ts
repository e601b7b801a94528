import {addDays, daysBetween, localDay} from './days';

function dayIn(utcOffsetHours, instant) {
  jest
    .spyOn(Date.prototype, 'getTimezoneOffset')
    .mockReturnValue(-utcOffsetHours * 60);
  return localDay(Date.parse(instant));
}
afterEach(() => jest.restoreAllMocks());

test.each([
  [0, '2027-03-01T23:59:59Z', '2027-03-01'],
  [-8, '2027-03-02T06:00:00Z', '2027-03-01'],
  [13, '2027-03-01T11:00:00Z', '2027-03-02'],
  [5.5, '2027-03-01T18:30:00Z', '2027-03-02'],
])('at UTC%d, %s is %s', (offset, instant, day) => {
  expect(dayIn(offset, instant)).toBe(day);
});

test('the night on which the clocks go forward is still one day', () => {
  const evening = dayIn(1, '2027-03-27T22:30:00Z');
  expect(dayIn(2, '2027-03-28T21:59:00Z')).toBe(addDays(evening, 1));
  expect(dayIn(2, '2027-03-28T22:00:00Z')).toBe(addDays(evening, 2));
});

test('days are counted across months, years and a leap day', () => {
  expect(addDays('2027-12-31', 60)).toBe('2028-02-29');
  expect(daysBetween('2027-12-31', '2028-03-01')).toBe(61);
});
