import type {Receipt} from 'core/access/entitlement';
import {recordKey} from 'core/sync/change';
import {exchange} from 'core/sync/exchange';
import {SyncError, type SyncFailure} from 'core/sync/protocol';
import type {Cloud} from 'services/sync/types';
import type {AppThunk, RootState} from '../store';
import {openReplica, selectQueue} from './replica';
import {
  erasureNoticed,
  ledgerSaved,
  roundEnded,
  roundStarted,
  syncTurnedOff,
} from './slice';

export type RoundEnd = 'synced' | 'interrupted' | SyncFailure | 'failed';

interface Round {
  cloud: Cloud;
  receipt: Receipt;
  /** As in the exchange. */
  refused: Map<string, number>;
  /** Asked before each step. */
  isInterrupted(): boolean;
}

export const runRound =
  ({
    cloud,
    receipt,
    refused,
    isInterrupted,
  }: Round): AppThunk<Promise<RoundEnd>> =>
  async (dispatch, getState, {time}) => {
    dispatch(roundStarted(receipt));
    try {
      await exchange({
        client: cloud(receipt),
        replica: dispatch(openReplica()),
        ledger: getState().sync.ledger,
        saveLedger: ledger => dispatch(ledgerSaved(ledger)),
        refused,
        checkpoint() {
          if (isInterrupted()) {
            throw new Error('The round was interrupted');
          }
        },
      });
    } catch (error) {
      if (isInterrupted()) {
        dispatch(roundEnded({}));
        return 'interrupted';
      }
      const failure = error instanceof SyncError ? error.failure : 'failed';
      dispatch(
        failure === 'erased'
          ? erasureNoticed()
          : roundEnded({setback: failure}),
      );
      return failure;
    }
    const turnedDown = selectQueue(getState()).filter(
      record => refused.get(recordKey(record)) === record.updatedAt,
    ).length;
    dispatch(
      roundEnded({setback: null, syncedAt: time.read().wall, turnedDown}),
    );
    return 'synced';
  };

export const selectErasingReceipt = ({
  access,
  sync,
}: RootState): Receipt | null => access.receipt ?? sync.receipt;

/** Turns sync off first, so that nothing is sent up again. Local data stays. */
export const eraseCloudData =
  (
    cloud: Cloud,
    receipt: Receipt,
  ): AppThunk<Promise<'done' | 'refused' | 'failed'>> =>
  async dispatch => {
    dispatch(syncTurnedOff());
    try {
      await cloud(receipt).erase();
      return 'done';
    } catch (error) {
      const refused = error instanceof SyncError && error.failure === 'refused';
      return refused ? 'refused' : 'failed';
    }
  };
