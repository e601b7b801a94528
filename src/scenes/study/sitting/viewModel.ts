import {nanoid} from '@reduxjs/toolkit';
import type {Question} from 'core/study/article';
import {daysBetween} from 'core/study/days';
import {offeredOn} from 'core/study/exam';
import {queueFor} from 'core/study/queue';
import {advance, choose, startSitting, type Sitting} from 'core/study/sitting';
import {selectIsPaid} from 'data/redux/access';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {giveAnswer} from 'data/redux/study/thunks';
import type {Routes} from 'features/navigation/routes';
import type {Bank} from 'features/study/bank';
import {useToday} from 'features/study/clock';
import {useProgress, useQuestion} from 'features/study/hooks';
import type {Loading} from 'features/study/lazy';
import {questionText} from 'i18n/en/study';
import {useState} from 'react';

export interface SittingModel {
  sitting: Sitting;
  question: Loading<Question | null>;
  showing: string;
  /** When the current question's card comes back. */
  schedule: string | null;
  answer(choice: number, correctIndex: number): void;
  next(): void;
}

export function useSitting(
  bank: Bank,
  {edition, source}: Routes['StudySitting'],
): SittingModel {
  const dispatch = useAppDispatch();
  const fullBank = useAppSelector(selectIsPaid);
  const progress = useProgress(edition);
  const today = useToday();
  const [seed] = useState(nanoid);
  const [sitting, setSitting] = useState(() => {
    const student = {
      chapters: bank.chapters[edition],
      fullBank,
      progress,
      today,
    };
    return startSitting(queueFor(source, student, seed));
  });
  const id = sitting.queue[sitting.position] ?? '';
  const card = progress.cards[id];
  const describe = card?.lastCorrect
    ? questionText.comesBack
    : questionText.inReview;
  return {
    sitting,
    question: useQuestion(bank, edition, id),
    showing: `${seed}/${sitting.position}`,
    schedule: card
      ? describe(daysBetween(today, offeredOn(card, progress.exam, today)))
      : null,
    answer(choice, correctIndex) {
      const chosen = choose(sitting, choice, correctIndex);
      setSitting(chosen.sitting);
      if (chosen.answer) {
        dispatch(giveAnswer(edition, chosen.answer, source.by === 'practice'));
      }
    },
    next: () => setSitting(advance),
  };
}
