import type {Pattern, Vibrator} from './types';

/** Long enough that two patterns are not felt as one. */
const PAUSE_MS = 400;

/** A vibrator plays one pattern at a time, and a second would cut the first short. */
export function queued(vibrator: Vibrator): Vibrator {
  const queue: Pattern[] = [];
  const playFirst = (): void => {
    const [pattern] = queue;
    if (!pattern) {
      return;
    }
    vibrator.play(pattern);
    const lengthMs = pattern.reduce((sum, ms) => sum + ms, PAUSE_MS);
    setTimeout(() => {
      queue.shift();
      playFirst();
    }, lengthMs);
  };
  return {
    play(pattern) {
      if (queue.push(pattern) === 1) {
        playFirst();
      }
    },
  };
}
