import type {MockAttempt} from 'core/study/attempt';
import {useAppDispatch} from 'data/redux/hooks';
import {resultSeen} from 'data/redux/study/mock';
import {loadAttempt} from 'data/redux/study/thunks';
import {useEffect, useState} from 'react';

/** Undefined while it loads, and null if it cannot be opened. */
export function useAttempt(id: string): MockAttempt | null | undefined {
  const dispatch = useAppDispatch();
  const [attempt, setAttempt] = useState<MockAttempt | null>();
  useEffect(() => {
    dispatch(resultSeen(id));
    void dispatch(loadAttempt(id)).then(setAttempt);
  }, [dispatch, id]);
  return attempt;
}
