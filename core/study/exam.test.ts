import {answerCard} from './card';
import {addDays} from './days';
import {examPace, offeredOn, readExamDate} from './exam';
import {card, TODAY} from './testing/bank';

const examIn = days => ({date: addDays(TODAY, days), setOn: TODAY});
const long = card({
  intervalDays: 20,
  answeredOn: TODAY,
  dueAt: addDays(TODAY, 20),
});

test('with an exam in 14 days, a 20-day interval is offered before it, once', () => {
  const exam = examIn(14);
  const day = offeredOn(long, exam, TODAY);
  expect(day > TODAY && day < exam.date).toBe(true);
  const crammed = answerCard(long, {questionId: 'q', correct: true}, day);
  expect(crammed).toMatchObject({intervalDays: 20, ease: long.ease});
  expect(offeredOn(crammed, exam, day)).toBe(long.dueAt);
});

test('with an exam tomorrow, whatever was not answered today is due', () => {
  const yesterday = {...long, answeredOn: addDays(TODAY, -1)};
  expect(offeredOn(yesterday, examIn(1), TODAY)).toBe(TODAY);
  expect(offeredOn(long, examIn(1), TODAY)).toBe(long.dueAt);
});

test('a card keeps its own day before the exam, after it and with no exam', () => {
  expect(offeredOn(long, examIn(21), TODAY)).toBe(long.dueAt);
  expect(offeredOn(long, examIn(5), addDays(TODAY, 5))).toBe(long.dueAt);
  expect(offeredOn(long, null, TODAY)).toBe(long.dueAt);
});

test.each([
  [20, 40],
  [1, 600],
  [0, 0],
  [-3, 0],
])('600 unseen cards and %d days left ask for %d a day', (days, pace) => {
  expect(examPace(600, examIn(days), TODAY)).toBe(pace);
});

test.each([
  ['5', '4', '2027', {date: '2027-04-05'}],
  [' 05 ', '04', '27', {date: '2027-04-05'}],
  ['29', '2', '2028', {date: '2028-02-29'}],
  ['29', '2', '2027', {problem: 'notADate'}],
  ['4', '15', '2027', {problem: 'notADate'}],
  ['', '', '', {problem: 'notADate'}],
  ['1', '3', '2027', {problem: 'notAhead'}],
  ['1', '3', '2072', {problem: 'tooFar'}],
])('day %s, month %s, year %s reads as %j', (day, month, year, read) => {
  expect(readExamDate({day, month, year}, TODAY)).toEqual(read);
});
