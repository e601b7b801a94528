import {
  useFocusEffect,
  useIsFocused,
  usePreventRemove,
} from '@react-navigation/native';
import {showToast} from 'components/Toast';
import {selectIsPaid, selectVerdict} from 'data/redux/access';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {
  setbackChanged,
  type Setback,
  type StoreRequest,
} from 'data/redux/purchase/slice';
import {requestFromStore} from 'data/redux/purchase/thunks';
import {accessText} from 'i18n/en/access';
import {purchaseText} from 'i18n/en/purchase';
import {useCallback} from 'react';

export interface StoreRequests {
  paid: boolean;
  waitingFor: StoreRequest | null;
  setback: Setback | null;
  request(request: StoreRequest): void;
}

/** Purchase and restore, for a screen that offers them. */
export function useStoreRequests(): StoreRequests {
  const dispatch = useAppDispatch();
  const paid = useAppSelector(selectIsPaid);
  const gameIsLive = useAppSelector(
    state => selectVerdict(state, 'upgrade') === 'toast',
  );
  const {request, setback} = useAppSelector(state => state.purchase);
  const concerned = useIsFocused() && !paid;
  const waitingFor = concerned ? request : null;

  useFocusEffect(
    useCallback(() => {
      dispatch(setbackChanged(null));
    }, [dispatch]),
  );
  // A slow store could otherwise raise its sheet over a game started meanwhile.
  usePreventRemove(waitingFor !== null, () => showToast(purchaseText.waiting));

  return {
    paid,
    waitingFor,
    setback: concerned ? setback : null,
    request(wanted) {
      if (gameIsLive) {
        showToast(accessText.finishFirst);
      } else {
        void dispatch(requestFromStore(wanted));
      }
    },
  };
}
