import type {Answer} from './card';
import type {Strength} from './strength';

/** One run of practice, review or a drill. */
export interface Sitting {
  /** The planned questions, then the missed ones once more. */
  queue: string[];
  planned: number;
  position: number;
  /** The option picked for the current question, by its index in the bank. */
  choice: number | null;
}

export function startSitting(ids: string[]): Sitting {
  return {queue: ids, planned: ids.length, position: 0, choice: null};
}

export function isSecondTry({position, planned}: Sitting): boolean {
  return position >= planned;
}

/** `answer` is what the card must learn of it: nothing, on a second try. */
export function choose(
  sitting: Sitting,
  choice: number,
  correctIndex: number,
): {sitting: Sitting; answer?: Answer} {
  const questionId = sitting.queue[sitting.position];
  if (questionId === undefined || sitting.choice !== null) {
    return {sitting};
  }
  if (isSecondTry(sitting)) {
    return {sitting: {...sitting, choice}};
  }
  const correct = choice === correctIndex;
  const queue = correct ? sitting.queue : [...sitting.queue, questionId];
  return {sitting: {...sitting, queue, choice}, answer: {questionId, correct}};
}

export function advance(sitting: Sitting): Sitting {
  return sitting.choice === null
    ? sitting
    : {...sitting, position: sitting.position + 1, choice: null};
}

/** The first tries so far. */
export function tallyOf({queue, planned, position, choice}: Sitting): Strength {
  const answered = Math.min(planned, choice === null ? position : position + 1);
  const wrong = queue.length - planned;
  return {right: answered - wrong, wrong, total: planned};
}
