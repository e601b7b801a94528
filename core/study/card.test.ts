import fc from 'fast-check';
import {answerCard, cardSchema} from './card';
import {addDays} from './days';
import {card, TODAY} from './testing/bank';

const right = {questionId: 'q', correct: true};
const wrong = {questionId: 'q', correct: false};

test('a new card answered right is due in a day', () => {
  expect(answerCard(undefined, right, TODAY)).toMatchObject({
    intervalDays: 1,
    dueAt: '2027-03-02',
    ease: 2.5,
    wrongCount: 0,
  });
});

test('right answers on the due day give 1, 3, 8, 20 and 50 days', () => {
  let current = answerCard(undefined, right, TODAY);
  const intervals = [current.intervalDays];
  while (intervals.length < 5) {
    current = answerCard(current, right, current.dueAt);
    intervals.push(current.intervalDays);
  }
  expect(intervals).toEqual([1, 3, 8, 20, 50]);
});

test.each([
  [1, 1.3, 2, 1.35],
  [50, 2.2, 110, 2.25],
  [4, 2.5, 10, 2.5],
])(
  'interval %d at ease %d becomes %d at %d',
  (intervalDays, ease, days, next) => {
    expect(answerCard(card({intervalDays, ease}), right, TODAY)).toMatchObject({
      intervalDays: days,
      ease: next,
    });
  },
);

test.each([
  [2.5, 2.3],
  [1.4, 1.3],
])(
  'a wrong answer resets the interval, and ease %d becomes %d',
  (ease, next) => {
    const before = card({
      ease,
      intervalDays: 20,
      dueAt: '2027-03-15',
      wrongCount: 2,
    });
    expect(answerCard(before, wrong, TODAY)).toMatchObject({
      ease: next,
      intervalDays: 1,
      dueAt: '2027-03-02',
      wrongCount: 3,
      lastCorrect: false,
    });
  },
);

test('an early right answer leaves Review and keeps the schedule', () => {
  const missed = answerCard(undefined, wrong, TODAY);
  expect(answerCard(missed, right, TODAY)).toEqual({
    ...missed,
    lastCorrect: true,
  });
});

test('any history gives a card that can be stored', () => {
  fc.assert(
    fc.property(
      fc.array(fc.tuple(fc.boolean(), fc.nat(400)), {maxLength: 60}),
      history => {
        let day = TODAY;
        let current;
        for (const [correct, gap] of history) {
          day = addDays(day, gap);
          current = answerCard(current, {questionId: 'q', correct}, day);
          expect(cardSchema.parse(current).dueAt > day).toBe(true);
        }
      },
    ),
    {seed: 4},
  );
});
