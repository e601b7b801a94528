import {useIsFocused} from '@react-navigation/native';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {loadStatistics, type Totals} from 'data/redux/statistics';
import {useEffect, useState} from 'react';

export interface TotalsReading {
  /** Null until the first reading ends. */
  totals: Totals | null;
  gamesRead: number;
}

/** Reads again on coming back, since a game's summary may have corrected it. */
export function useTotals(): TotalsReading {
  const dispatch = useAppDispatch();
  const focused = useIsFocused();
  const index = useAppSelector(state => state.games.index);
  const [totals, setTotals] = useState<Totals | null>(null);
  const [gamesRead, onProgress] = useState(0);
  useEffect(() => {
    let cancelled = false;
    if (focused) {
      void dispatch(
        loadStatistics({onProgress, cancelled: () => cancelled}),
      ).then(read => read && setTotals(read));
    }
    return () => {
      cancelled = true;
    };
  }, [dispatch, focused, index]);
  return {totals, gamesRead};
}
