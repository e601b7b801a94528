import * as z from 'zod';
import type {StudyCard} from './card';
import {addDays, daySchema, daysBetween, type Day} from './days';
import {fraction} from './random';

const MAX_FINAL_ROUND_DAYS = 14;
/** New cards are paced to fit this share of the days that are left. */
const LEARNING_SHARE = 0.75;
export const MAX_DAYS_TO_EXAM = 730;

export const examSchema = z.object({date: daySchema, setOn: daySchema});
export type Exam = z.infer<typeof examSchema>;

/**
 * The day on which a card is offered. An interval that would reach the exam is
 * cut short, once, to a day of the final round. The days are spread by id:
 * capping every interval at the eve would put the whole bank on that one day.
 * The card itself is not changed, so removing the date restores its schedule.
 */
export function offeredOn(card: StudyCard, exam: Exam | null, today: Day): Day {
  if (!exam || today >= exam.date || card.dueAt < exam.date) {
    return card.dueAt;
  }
  const roundDays = Math.min(
    MAX_FINAL_ROUND_DAYS,
    Math.ceil(daysBetween(exam.setOn, exam.date) / 2),
  );
  const roundStart = addDays(exam.date, -roundDays);
  return card.answeredOn >= roundStart
    ? card.dueAt
    : addDays(roundStart, Math.floor(fraction(card.questionId) * roundDays));
}

/** How many new cards a day it takes to have seen them all before the exam. */
export function examPace(
  unseen: number,
  exam: Exam | null,
  today: Day,
): number {
  const daysLeft = exam ? daysBetween(today, exam.date) : 0;
  return daysLeft > 0
    ? Math.ceil(unseen / Math.ceil(daysLeft * LEARNING_SHARE))
    : 0;
}

export interface TypedDate {
  day: string;
  month: string;
  year: string;
}
export type DateProblem = 'notADate' | 'notAhead' | 'tooFar';

export function readExamDate(
  typed: TypedDate,
  today: Day,
): {date: Day} | {problem: DateProblem} {
  const year = typed.year.trim().replace(/^\d\d$/, '20$&');
  const twoDigits = (part: string): string => part.trim().padStart(2, '0');
  const date = `${year}-${twoDigits(typed.month)}-${twoDigits(typed.day)}`;
  if (!daySchema.safeParse(date).success) {
    return {problem: 'notADate'};
  }
  if (date <= today) {
    return {problem: 'notAhead'};
  }
  return daysBetween(today, date) > MAX_DAYS_TO_EXAM
    ? {problem: 'tooFar'}
    : {date};
}
