import {useDispatch, useSelector, useStore} from 'react-redux';
import type {AppDispatch, AppStore, Extra, RootState} from './store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

/** The device services that the store was given. */
export function useServices(): Extra {
  return useAppDispatch()((_dispatch, _getState, extra) => extra);
}
