import {lastPeriodOfFirstHalf, MINUTE} from '../rules/periods';
import {isPeriodOver} from './clocks';
import type {Cue} from './cues';
import {findEntry} from './log';
import type {Countdown, Game} from './model';
import {hasNextPeriod} from './standing';

const COUNTDOWNS = {
  timeout: {lengthMs: MINUTE, warnings: [10_000]},
  break: {lengthMs: 2 * MINUTE, warnings: [30_000]},
  halfTime: {lengthMs: 15 * MINUTE, warnings: [3 * MINUTE, 90_000]},
};

export function startCountdown(
  kind: Countdown['kind'],
  eventId: string,
  now: number,
): Countdown {
  const {lengthMs, warnings} = COUNTDOWNS[kind];
  return {kind, eventId, endsAt: now + lengthMs, signals: [...warnings, 0]};
}

export function breakKind(game: Game): Countdown['kind'] {
  const {profileSnapshot: profile, currentPeriod} = game;
  return currentPeriod === lastPeriodOfFirstHalf(profile) &&
    currentPeriod < profile.periods
    ? 'halfTime'
    : 'break';
}

/**
 * A break counts only while a period is to follow, which a late score can
 * change, and a time-out only while it is not voided.
 */
export function activeCountdown(game: Game): Countdown | null {
  const {countdown} = game.pending;
  const lapsed =
    (isPeriodOver(game) && !hasNextPeriod(game)) ||
    (countdown?.kind === 'timeout' &&
      findEntry(game, countdown.eventId)?.undone);
  return lapsed ? null : countdown;
}

export function signalCue(countdown: Countdown, leftMs: number): Cue {
  return {
    kind: leftMs === 0 ? 'countdownEnd' : 'warning',
    at: countdown.endsAt - leftMs,
  };
}

/** The countdown without the signals that `now` has passed; null once it is over. */
export function countdownAt(
  countdown: Countdown | null,
  now: number,
): Countdown | null {
  if (!countdown || countdown.endsAt <= now) {
    return null;
  }
  const signals = countdown.signals.filter(
    leftMs => countdown.endsAt - leftMs > now,
  );
  return signals.length === countdown.signals.length
    ? countdown
    : {...countdown, signals};
}
