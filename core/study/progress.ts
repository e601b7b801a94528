import * as z from 'zod';
import {answerCard, cardSchema, type Answer} from './card';
import {daySchema, type Day} from './days';
import {examSchema} from './exam';

export const NEW_PER_DAY_CHOICES = [5, 10, 20, 30, 50] as const;

/**
 * What the user has learnt of one edition. Cards are filed by question id and
 * never pruned, so they outlast any change to the bank or to the paid tier.
 */
export const progressSchema = z.object({
  cards: z.record(z.string(), cardSchema),
  /** New cards that Practice has brought in on its latest day. */
  introduced: z
    .object({on: daySchema, count: z.number().int().min(0)})
    .nullable(),
  newPerDay: z.number().int().min(1),
  exam: examSchema.nullable(),
});
export type Progress = z.infer<typeof progressSchema>;

export const NO_PROGRESS: Progress = {
  cards: {},
  introduced: null,
  newPerDay: 20,
  exam: null,
};

export function introducedOn({introduced}: Progress, today: Day): number {
  return introduced?.on === today ? introduced.count : 0;
}

/** Only Practice spends the day's new cards: a drill or a mock does not. */
export function recordAnswers(
  progress: Progress,
  answers: readonly Answer[],
  today: Day,
  inPractice: boolean,
): Progress {
  const cards = {...progress.cards};
  let count = introducedOn(progress, today);
  for (const answer of answers) {
    const card = cards[answer.questionId];
    count += card ? 0 : 1;
    cards[answer.questionId] = answerCard(card, answer, today);
  }
  const introduced = inPractice ? {on: today, count} : progress.introduced;
  return {...progress, cards, introduced};
}
