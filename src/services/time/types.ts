import type {DeviceTime} from 'core/game/resume';

export interface TimeService {
  /** In whole milliseconds. */
  read(): DeviceTime;
  /** The monotonic time of an input event, from its own timestamp. */
  touchedAt(eventTimestamp: number): number;
  /** Runs a task soon, but after the current frame's work. */
  defer(task: () => void): void;
}
