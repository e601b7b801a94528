import type {Clocks, Game, Pending} from './model';

export function clocksOf(clocks: Clocks): Clocks {
  const {currentPeriod, gameClockMs, shotClockMs} = clocks;
  const {clockRunning, shotHeld, anchor} = clocks;
  return {
    currentPeriod,
    gameClockMs,
    shotClockMs,
    clockRunning,
    shotHeld,
    anchor,
  };
}

/** Takes playing time off both clocks. The game clock may pass zero. */
export function spend(clocks: Clocks, ms: number): Clocks {
  return {
    ...clocksOf(clocks),
    gameClockMs: clocks.gameClockMs - ms,
    shotClockMs: Math.max(0, clocks.shotClockMs - (clocks.shotHeld ? 0 : ms)),
  };
}

/** Moves the anchor on to `now`, heedless of expiries. */
export function advance(clocks: Clocks, now: number): Clocks {
  const anchor = Math.max(now, clocks.anchor);
  const played = clocks.clockRunning ? anchor - clocks.anchor : 0;
  return {...spend(clocks, played), anchor};
}

export function isPeriodOver(clocks: Clocks): boolean {
  return clocks.gameClockMs <= 0;
}

export function hasShotClock(game: Pick<Game, 'profileSnapshot'>): boolean {
  return game.profileSnapshot.shotClockFull > 0;
}

export interface Expiry {
  kind: 'shotClock' | 'periodEnd';
  at: number;
}

/** The first clock to reach zero if nobody touches anything. */
export function nextExpiry(game: Game): Expiry | null {
  if (!game.clockRunning) {
    return null;
  }
  const shotFirst =
    hasShotClock(game) && !game.shotHeld && game.shotClockMs < game.gameClockMs;
  return shotFirst
    ? {kind: 'shotClock', at: game.anchor + game.shotClockMs}
    : {kind: 'periodEnd', at: game.anchor + game.gameClockMs};
}

export interface ClockReading {
  gameMs: number;
  /** Null while the shot clock is hidden or switched off. */
  shotMs: number | null;
}

/** What the board shows at `now`, even if an expiry has yet to be handled. */
export function readClocks(game: Game, now: number): ClockReading {
  const {gameClockMs, shotClockMs} = advance(
    game,
    Math.min(now, nextExpiry(game)?.at ?? now),
  );
  const shown =
    hasShotClock(game) && gameClockMs > 0 && shotClockMs <= gameClockMs;
  return {gameMs: gameClockMs, shotMs: shown ? shotClockMs : null};
}

export function withPending(game: Game, changes: Partial<Pending>): Game {
  return {...game, pending: {...game.pending, ...changes}};
}

/**
 * Applies something that happened on court at `now` to the clocks, and to the
 * copies that Keep time and Redo would bring back.
 */
export function onAllClocks(
  game: Game,
  now: number,
  change: (clocks: Clocks) => Partial<Clocks>,
): Game {
  const apply = (clocks: Clocks): Clocks => {
    const current = advance(clocks, now);
    return {...current, ...change(current)};
  };
  const {unwound, redo} = game.pending;
  return withPending(
    {...game, ...apply(game)},
    {
      unwound: unwound && apply(unwound),
      redo: redo.map(step => ({
        ...step,
        clocks: step.clocks && apply(step.clocks),
      })),
    },
  );
}

export function stopClocks(game: Game, now: number): Game {
  return onAllClocks(game, now, () => ({clockRunning: false}));
}

/** Clocks that have used up the period, left for `settle` to end it now. */
export function ranOut(game: Game, now: number): Game {
  return {...game, gameClockMs: 0, clockRunning: true, anchor: now};
}
