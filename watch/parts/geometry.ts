import {TARGET} from 'theme/tokens';

/** Every screen is laid out for the smallest watch, and `Face` scales it up. */
export const DIAMETER = 192;
export const GAP = 2;
/** The margin above a top row and below a bottom row of two keys. */
export const RIM = 12;

/** Widths of keys, by how many share a row. */
export const WIDTH = {
  narrow: TARGET,
  third: 52,
  half: 79,
  /** Alone in the top or bottom row. */
  cap: 2 * TARGET + GAP,
  full: 160,
} as const;
