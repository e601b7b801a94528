import {advance, nextExpiry, stopClocks, withPending} from './clocks';
import {
  activeCountdown,
  breakKind,
  countdownAt,
  signalCue,
  startCountdown,
} from './countdown';
import type {Cue} from './cues';
import {append, draftEntry} from './log';
import type {Game, Moment} from './model';

export interface Settled {
  game: Game;
  cues: Cue[];
}

/** Logs the period's end at `now`, and starts the break. */
export function closePeriod(game: Game, now: Moment): Game {
  const stopped = stopClocks(game, now.mono);
  const end = draftEntry(stopped, {type: 'periodEnd'}, now);
  return withPending(
    {...append(stopped, end), gameClockMs: 0},
    {
      countdown: startCountdown(breakKind(game), end.id, now.mono),
      shotExpiredAt: null,
      unwound: null,
    },
  );
}

function settleClocks(game: Game, now: Moment): Settled {
  const expiry = nextExpiry(game);
  if (!expiry) {
    return {game, cues: []};
  }
  const {kind, at} = expiry;
  if (at > now.mono) {
    return {game: {...game, ...advance(game, now.mono)}, cues: []};
  }
  return {
    game:
      kind === 'shotClock'
        ? withPending(stopClocks(game, at), {shotExpiredAt: at})
        : closePeriod(game, {mono: at, wall: now.wall - (now.mono - at)}),
    cues: [expiry],
  };
}

function signalsOf(game: Game): Cue[] {
  const countdown = activeCountdown(game);
  return countdown?.signals.map(leftMs => signalCue(countdown, leftMs)) ?? [];
}

/** Brings a game up to `now`. Whatever fell due in the gap takes effect at its own instant. */
export function settle(before: Game, now: Moment): Settled {
  const {game, cues} = settleClocks(before, now);
  const countdown = countdownAt(game.pending.countdown, now.mono);
  if (countdown === game.pending.countdown) {
    return {game, cues};
  }
  return {
    game: withPending(game, {countdown}),
    cues: [...cues, ...signalsOf(game).filter(cue => cue.at <= now.mono)],
  };
}

/** The next cue that time alone will raise. */
export function nextCue(game: Game): Cue | null {
  return nextExpiry(game) ?? signalsOf(game)[0] ?? null;
}
