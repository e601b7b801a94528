import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {receiptSchema, type Receipt} from 'core/access/entitlement';
import {
  BLANK_LEDGER,
  ledgerSchema,
  rewind,
  type Ledger,
} from 'core/sync/ledger';
import type {SyncFailure} from 'core/sync/protocol';
import * as z from 'zod';

export const syncSchema = z.object({
  enabled: z.boolean(),
  ledger: ledgerSchema,
  /** Something here was lost or went back in time, so the next round starts from the beginning. */
  pullAll: z.boolean(),
  syncedAt: z.number().nullable(),
  /** The last one used. After a refund it can still delete the cloud data. */
  receipt: receiptSchema.nullable(),
  /** Sync went off because the cloud data was deleted on another device. */
  erasedElsewhere: z.boolean(),
});

/** `failed` is anything unforeseen. */
export type Setback = Exclude<SyncFailure, 'erased'> | 'failed';

export interface SyncState extends z.infer<typeof syncSchema> {
  running: boolean;
  /** Stored data could not be read, so no round runs until the next launch. */
  onHold: boolean;
  setback: Setback | null;
  /** How many records the server turned down. */
  turnedDown: number;
  /** Rises each time the user asks for a round. */
  asks: number;
}

const initialState: SyncState = {
  enabled: false,
  ledger: BLANK_LEDGER,
  pullAll: false,
  syncedAt: null,
  receipt: null,
  erasedElsewhere: false,
  running: false,
  onHold: false,
  setback: null,
  turnedDown: 0,
  asks: 0,
};

/** Forgets the ledger, so that turning on again compares everything. */
const switchedOff = ({receipt, asks, onHold}: SyncState): SyncState => ({
  ...initialState,
  receipt,
  asks,
  onHold,
});

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncTurnedOn: state => ({
      ...switchedOff(state),
      enabled: true,
      asks: state.asks + 1,
    }),
    syncTurnedOff: switchedOff,
    erasureNoticed: state => ({...switchedOff(state), erasedElsewhere: true}),
    syncAsked(state) {
      state.asks += 1;
      state.setback = null;
    },
    syncHeld(state) {
      state.onHold = true;
    },
    fullPullNeeded(state) {
      state.pullAll = true;
    },
    roundStarted(state, {payload}: PayloadAction<Receipt>) {
      state.running = true;
      state.receipt = payload;
      if (state.pullAll) {
        state.ledger = rewind(state.ledger, [0]);
        state.pullAll = false;
      }
    },
    ledgerSaved(state, {payload}: PayloadAction<Ledger>) {
      state.ledger = payload;
      if (state.setback === 'unreachable') {
        state.setback = null;
      }
    },
    roundEnded(
      state,
      {
        payload,
      }: PayloadAction<
        Partial<Pick<SyncState, 'setback' | 'syncedAt' | 'turnedDown'>>
      >,
    ) {
      Object.assign(state, payload, {running: false});
    },
  },
});

export const {
  syncTurnedOn,
  syncTurnedOff,
  erasureNoticed,
  syncAsked,
  syncHeld,
  fullPullNeeded,
  roundStarted,
  ledgerSaved,
  roundEnded,
} = syncSlice.actions;
