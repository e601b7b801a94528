import type {Game} from 'core/game/model';
import {nextCue} from 'core/game/settle';
import {cueText} from 'i18n/en/cues';
import type {GameThunk} from '../gameStore';
import {send} from './thunks';

/**
 * Does for a live game what no tap does: wakes it when a cue falls due, keeps
 * the screen on, and hands the next cue to an alert while in the background.
 */
export const startClockwork =
  (subscribe: (listener: () => void) => void): GameThunk =>
  (dispatch, getState, {time, alerts, lifecycle, keepAwake, vault}) => {
    let watched: Game | null = null;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function wakeAt(due: number): void {
      timer = setTimeout(() => {
        if (time.read().mono < due) {
          wakeAt(due);
        } else {
          dispatch(send({type: 'tick'}));
        }
      }, due - time.read().mono);
    }

    function follow(): void {
      const {game} = getState().live;
      if (game === watched) {
        return;
      }
      if (!game !== !watched) {
        keepAwake(game !== null);
      }
      watched = game;
      clearTimeout(timer);
      const cue = game && nextCue(game);
      if (cue) {
        wakeAt(cue.at);
      }
    }

    function alertAtNextCue(): void {
      const cue = watched && nextCue(watched);
      if (watched && cue) {
        void alerts.schedule({
          cue: cue.kind,
          title: cueText.describe(watched, cue),
          body: `${watched.homeName} – ${watched.awayName}`,
          inMs: cue.at - time.read().mono,
        });
      }
    }

    lifecycle.onChange(inForeground => {
      dispatch(send({type: 'tick'}));
      if (inForeground) {
        void alerts.cancel();
      } else {
        void vault.saved();
        alertAtNextCue();
      }
    });
    void alerts.cancel();
    subscribe(follow);
    follow();
  };
