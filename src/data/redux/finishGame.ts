import type {Walkover} from 'core/game/model';
import {send} from './live/thunks';
import type {AppThunk} from './store';

/** A note that was typed but never saved goes into the log, so that finishing loses nothing. */
export const finishGame =
  (walkover?: Walkover): AppThunk =>
  (dispatch, getState) => {
    const {note} = getState().board;
    if (note?.text.trim()) {
      dispatch(
        send({type: 'incident', note: note.text, openedAt: note.openedAt}),
      );
    }
    dispatch(send({type: 'finish', walkover}));
  };
