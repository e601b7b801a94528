import type {Vibrator} from 'services/haptics/types';

/** The watch's vibrator, and what keeps a game going with the wrist down. */
export interface Wrist extends Vibrator {
  /** For the live game's icon on the watch face. The game runs without it. */
  askPermission(): Promise<void>;
  setGameLive(live: boolean): void;
  /** A timer that runs while JavaScript's own stand still. Null cancels it. */
  wakeAt(mono: number | null): void;
  onWake(listener: () => void): void;
}
