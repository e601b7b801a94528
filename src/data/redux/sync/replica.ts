import {createSelector} from '@reduxjs/toolkit';
import {gameChange, recordKey, SIGNATURE_ID} from 'core/sync/change';
import type {Change, RecordRef} from 'core/sync/change';
import type {HeldRecord, Replica} from 'core/sync/exchange';
import {queued} from 'core/sync/ledger';
import {deleteGame, readGame, saveGame} from '../games/archive';
import {selectPastGames} from '../games/slice';
import {profileDeleted, profileSaved} from '../profiles';
import {signatureDeleted, signatureSaved} from '../signature';
import type {AppThunk, RootState} from '../store';
import {revised} from './revisions';

const origin = 'sync';

const selectHeldRecords = createSelector(
  (state: RootState) => state.revisions.byKey,
  selectPastGames,
  (state: RootState) => state.profiles.custom,
  (state: RootState) => state.signature.saved,
  (byKey, games, profiles, signature): HeldRecord[] => {
    const present: RecordRef[] = [
      ...(signature ? [{kind: 'signature', id: SIGNATURE_ID} as const] : []),
      ...profiles.map(({id}) => ({kind: 'profile', id}) as const),
      ...games.map(({id}) => ({kind: 'game', id}) as const),
    ];
    return [
      ...Object.values(byKey).filter(({deleted}) => deleted),
      ...present
        .map(
          ref =>
            byKey[recordKey(ref)] ?? {...ref, updatedAt: 0, deleted: false},
        )
        .filter(({deleted}) => !deleted),
    ];
  },
);

export const selectQueue = createSelector(
  (state: RootState) => state.sync.ledger,
  selectHeldRecords,
  queued,
);

/** A profile, the signature, or the deletion of any record. */
function changeInState(state: RootState, {kind, id}: RecordRef): Change | null {
  const {updatedAt = 0, deleted = false} =
    state.revisions.byKey[recordKey({kind, id})] ?? {};
  if (deleted) {
    return {kind, id, updatedAt, data: null};
  }
  if (kind === 'profile') {
    const data = state.profiles.custom.find(profile => profile.id === id);
    return data ? {kind, id, updatedAt, data} : null;
  }
  const {saved} = state.signature;
  return kind === 'signature' && saved
    ? {kind, id, updatedAt, data: {svgPath: saved.svgPath}}
    : null;
}

function storing({kind, id, updatedAt, data}: Change): AppThunk {
  return dispatch => {
    if (kind === 'game') {
      dispatch(data ? saveGame(data, origin) : deleteGame(id, origin));
    } else if (kind === 'profile') {
      dispatch(
        data
          ? profileSaved({profile: data, origin})
          : profileDeleted({id, origin}),
      );
    } else {
      dispatch(
        data
          ? signatureSaved({signature: {...data, updatedAt}, origin})
          : signatureDeleted({origin}),
      );
    }
  };
}

/** The store, as the sync exchange sees it. */
export const openReplica =
  (): AppThunk<Replica> =>
  (dispatch, getState, {vault}) => {
    const isLive = (id: string): boolean => getState().live.game?.id === id;
    const revisionOf = (ref: RecordRef): HeldRecord | undefined =>
      getState().revisions.byKey[recordKey(ref)];

    const revise: Replica['revise'] = async (ref, next) => {
      const known = revisionOf(ref);
      let held = changeInState(getState(), ref);
      if (ref.kind === 'game' && !held) {
        const read = await dispatch(readGame(ref.id));
        if (revisionOf(ref) !== known) {
          // The user changed the game while it was being read.
          return revise(ref, next);
        }
        if (read.status === 'unreadable' || read.status === 'newer') {
          return null;
        }
        held = read.status === 'ok' ? gameChange(read.value) : null;
      }
      const change = ref.kind === 'game' && isLive(ref.id) ? null : next(held);
      if (
        change &&
        (change !== held || change.updatedAt !== known?.updatedAt)
      ) {
        const {kind, id, updatedAt, data} = change;
        if (change !== held) {
          dispatch(storing(change));
        }
        dispatch(revised({kind, id, updatedAt, deleted: !data}));
        await vault.saved();
      }
      return change;
    };

    return {list: () => selectHeldRecords(getState()), isLive, revise};
  };

/** Storage removes values last, so a kill can leave a deleted game behind. */
export const finishDeletions = (): AppThunk => (dispatch, getState) => {
  const {games, revisions} = getState();
  games.index
    .filter(({id}) => revisions.byKey[recordKey({kind: 'game', id})]?.deleted)
    .forEach(({id}) => dispatch(deleteGame(id, origin)));
};
