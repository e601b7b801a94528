import * as z from 'zod';
import {withoutAnchors} from './commands/lifecycle';
import type {Game, Moment} from './model';

export interface DeviceTime extends Moment {
  /** How often the device has started, where the platform tells. */
  boot: number | null;
}

export const deviceTimeSchema: z.ZodType<DeviceTime> = z.object({
  mono: z.number(),
  wall: z.number(),
  boot: z.number().nullable(),
});

const DRIFT_MS = 5000;

/** Whether monotonic time read at `stored` can be compared with that read `now`. */
export function isSameBoot(stored: DeviceTime, now: DeviceTime): boolean {
  if (now.mono < stored.mono) {
    return false;
  }
  if (stored.boot !== null && now.boot !== null) {
    return stored.boot === now.boot;
  }
  const drift = now.wall - now.mono - (stored.wall - stored.mono);
  return Math.abs(drift) <= DRIFT_MS;
}

/** A date put back takes nothing off. Over a reboot it is only as right as the date. */
export function elapsedSince(stored: DeviceTime, now: DeviceTime): number {
  const counted = now.mono - stored.mono;
  return isSameBoot(stored, now)
    ? counted
    : Math.max(0, counted, now.wall - stored.wall);
}

/** After a reboot nobody knows how long the clocks ran, so they stop where last stored. */
export function resumeGame(
  game: Game,
  stored: DeviceTime,
  now: DeviceTime,
): {game: Game; clocksUnsure: boolean} {
  return isSameBoot(stored, now)
    ? {game, clocksUnsure: false}
    : {game: withoutAnchors(game), clocksUnsure: game.clockRunning};
}
