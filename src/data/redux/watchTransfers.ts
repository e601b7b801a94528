import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {TransferRefusal} from 'core/watch/transfer';
import {shallowEqual} from 'react-redux';

/** Why the phone refuses the games that it does, by their ids. Both devices show it. */
export type Refused = Record<string, TransferRefusal>;

export interface WatchTransfers {
  refused: Refused;
  dismissed: boolean;
}

const initialState: WatchTransfers = {refused: {}, dismissed: false};

export const watchTransfersSlice = createSlice({
  name: 'watchTransfers',
  initialState,
  reducers: {
    refusalsFound: (state, {payload}: PayloadAction<Refused>) =>
      shallowEqual(state.refused, payload)
        ? state
        : {refused: payload, dismissed: false},
    refusalsDismissed(state) {
      state.dismissed = true;
    },
  },
});

export const {refusalsFound, refusalsDismissed} = watchTransfersSlice.actions;

/** The refusal to tell of. One that an update cures comes first. */
export function selectRefusal(state: {
  watchTransfers: WatchTransfers;
}): TransferRefusal | null {
  const {refused, dismissed} = state.watchTransfers;
  const reasons = dismissed ? [] : Object.values(refused);
  return reasons.includes('newer') ? 'newer' : (reasons[0] ?? null);
}
