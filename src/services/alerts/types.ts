import type {CueKind} from 'core/game/cues';

export interface Alert {
  cue: CueKind;
  title: string;
  body: string;
  inMs: number;
}

/** Notifications for cues that fall due while the app is in the background. */
export interface Alerts {
  askPermission(): Promise<void>;
  schedule(alert: Alert): Promise<void>;
  cancel(): Promise<void>;
}
