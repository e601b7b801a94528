import type {Cards} from './card';
import {drillIds, openIds, type Chapter, type Drill} from './catalogue';
import type {Day} from './days';
import {examPace, offeredOn} from './exam';
import {introducedOn, type Progress} from './progress';
import {shuffled} from './random';

/** The length of a sitting when nothing is due and the new cards are done. */
const AHEAD_COUNT = 10;

interface Scheduled {
  id: string;
  on: Day;
}

export interface Agenda {
  due: Scheduled[];
  later: Scheduled[];
  unseen: string[];
  /** The day's number of new cards, raised by an exam date if need be. */
  newPerDay: number;
  /** How many of those are still to come today. */
  newLeft: number;
  review: string[];
}

/** Where each open question stands today. */
export function agendaFor(
  ids: readonly string[],
  progress: Progress,
  today: Day,
): Agenda {
  const due: Scheduled[] = [];
  const later: Scheduled[] = [];
  const unseen: string[] = [];
  const review: string[] = [];
  for (const id of ids) {
    const card = progress.cards[id];
    if (!card) {
      unseen.push(id);
      continue;
    }
    const on = offeredOn(card, progress.exam, today);
    (on <= today ? due : later).push({id, on});
    if (!card.lastCorrect) {
      review.push(id);
    }
  }
  const introduced = introducedOn(progress, today);
  const newPerDay = Math.max(
    progress.newPerDay,
    examPace(unseen.length + introduced, progress.exam, today),
  );
  const newLeft = Math.min(unseen.length, Math.max(0, newPerDay - introduced));
  return {due, later, unseen, newPerDay, newLeft, review};
}

function soonestFirst(cards: readonly Scheduled[], seed: string): string[] {
  return shuffled(cards, seed)
    .sort((a, b) => Number(a.on > b.on) - Number(a.on < b.on))
    .map(({id}) => id);
}

/**
 * Due cards, the longest overdue first, then the day's new ones. With neither,
 * the cards that fall due next, which a right answer leaves as they are.
 */
export function practiceQueue(agenda: Agenda, seed: string): string[] {
  const queue = [
    ...soonestFirst(agenda.due, seed),
    ...shuffled(agenda.unseen, seed, agenda.newLeft),
  ];
  return queue.length > 0
    ? queue
    : soonestFirst(agenda.later, seed).slice(0, AHEAD_COUNT);
}

/** Missed questions, then unseen ones, then the rest. */
export function drillQueue(
  ids: readonly string[],
  cards: Cards,
  seed: string,
): string[] {
  const rank = (id: string): number => {
    const card = cards[id];
    return card ? (card.lastCorrect ? 2 : 0) : 1;
  };
  return shuffled(ids, seed).sort((a, b) => rank(a) - rank(b));
}

export function nextDueDay({later}: Agenda): Day | undefined {
  return later.map(({on}) => on).sort()[0];
}

/** Where a sitting's questions come from. */
export type Source = {by: 'practice'} | {by: 'review'} | Drill;

export interface Student {
  chapters: readonly Chapter[];
  fullBank: boolean;
  progress: Progress;
  today: Day;
}

export function queueFor(
  source: Source,
  {chapters, fullBank, progress, today}: Student,
  seed: string,
): string[] {
  if (source.by !== 'practice' && source.by !== 'review') {
    return drillQueue(
      drillIds(chapters, source, fullBank),
      progress.cards,
      seed,
    );
  }
  const agenda = agendaFor(openIds(chapters, fullBank), progress, today);
  return source.by === 'practice'
    ? practiceQueue(agenda, seed)
    : shuffled(agenda.review, seed);
}
