/** Milliseconds on, off, on... */
export type Pattern = readonly number[];

export interface Vibrator {
  play(pattern: Pattern): void;
}
