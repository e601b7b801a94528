import {periodLengthMs} from '../../rules/periods';
import {
  advance,
  hasShotClock,
  isPeriodOver,
  onAllClocks,
  ranOut,
  stopClocks,
  withPending,
} from '../clocks';
import {latestEntries, logEntry, reviseEntry} from '../log';
import type {Clocks, Game, Moment} from '../model';
import {closePeriod} from '../settle';
import {hasNextPeriod} from '../standing';
import type {Handler, Refusal, ShotLength} from './types';

const BOUNCE_MS = 150;
/** A press this soon after an expiry was meant as Stop. */
const LATE_STOP_MS = 1000;
const PLAY_ON_MS = 5000;

export function shotLengthMs(
  game: Pick<Game, 'profileSnapshot'>,
  length: ShotLength,
): number {
  const {shotClockFull, shotClockShort} = game.profileSnapshot;
  return (length === 'full' ? shotClockFull : shotClockShort) * 1000;
}

/** Null if the press is only the last one bouncing. */
function press(game: Game, control: string, at: number): Game | null {
  const last = game.pending.lastPress;
  return last?.control === control && Math.abs(at - last.at) < BOUNCE_MS
    ? null
    : withPending(game, {lastPress: {control, at}});
}

function released(game: Game, clocks: Clocks): Partial<Clocks> {
  return {
    shotHeld: false,
    shotClockMs: clocks.shotClockMs || shotLengthMs(game, 'full'),
  };
}

function start(game: Game, now: number): Game {
  const started = onAllClocks(game, now, clocks =>
    isPeriodOver(clocks) ? {} : {clockRunning: true, ...released(game, clocks)},
  );
  const {halt, redo} = started.pending;
  return withPending(started, {
    countdown: null,
    shotExpiredAt: null,
    halt: halt && {...halt, resumedAt: halt.resumedAt ?? now},
    redo: redo.map(step => ({...step, countdown: null})),
  });
}

export const startStop: Handler<'startStop'> = (game, _, {mono}) => {
  const {shotExpiredAt} = game.pending;
  const meantStop =
    shotExpiredAt !== null && mono - shotExpiredAt < LATE_STOP_MS;
  const pressed = press(game, 'startStop', mono);
  if (!pressed || meantStop || isPeriodOver(game)) {
    return game;
  }
  return game.clockRunning ? stopClocks(pressed, mono) : start(pressed, mono);
};

export const holdShot: Handler<'holdShot'> = (game, _, {mono}) => {
  if (!hasShotClock(game)) {
    return 'noShotClock';
  }
  const pressed = press(game, 'holdShot', mono);
  return pressed
    ? onAllClocks(pressed, mono, clocks =>
        game.shotHeld ? released(game, clocks) : {shotHeld: true},
      )
    : game;
};

export const resetShot: Handler<'resetShot'> = (game, {length}, now) => {
  const shotClockMs = shotLengthMs(game, length);
  if (shotClockMs === 0) {
    return 'noShotClock';
  }
  const pressed = press(game, length, now.mono);
  if (!pressed) {
    return game;
  }
  const logged = logEntry(pressed, {type: 'shotReset', shotClockMs}, now);
  return onAllClocks(logged, now.mono, () => ({shotClockMs}));
};

export function playOnEndsAt(game: Game): number {
  return (game.pending.shotExpiredAt ?? -Infinity) + PLAY_ON_MS;
}

export function canPlayOn(game: Game, now: number): boolean {
  return now < playOnEndsAt(game);
}

export const playOn: Handler<'playOn'> = (game, {length}, now) => {
  const expiredAt = game.pending.shotExpiredAt;
  const shotClockMs = shotLengthMs(game, length);
  if (expiredAt === null || !canPlayOn(game, now.mono) || shotClockMs === 0) {
    return 'offerGone';
  }
  const resumed = onAllClocks(
    withPending(game, {shotExpiredAt: null}),
    now.mono,
    clocks =>
      advance({...clocks, clockRunning: true, anchor: expiredAt}, now.mono),
  );
  if (isPeriodOver(resumed)) {
    return ranOut(resumed, now.mono);
  }
  const logged = logEntry(resumed, {type: 'shotReset', shotClockMs}, now);
  return onAllClocks(logged, now.mono, () => ({shotClockMs, shotHeld: false}));
};

function editClocks(
  game: Game,
  gameClockMs: number,
  shotClockMs: number,
  now: Moment,
): Game | Refusal {
  const within = (ms: number, max: number): boolean =>
    Number.isInteger(ms) && ms >= 0 && ms <= max;
  const lengthMs = periodLengthMs(game.profileSnapshot, game.currentPeriod);
  if (!within(gameClockMs, lengthMs)) {
    return 'gameClockOutOfRange';
  }
  if (!within(shotClockMs, shotLengthMs(game, 'full'))) {
    return 'shotClockOutOfRange';
  }
  if (gameClockMs === game.gameClockMs && shotClockMs === game.shotClockMs) {
    return game;
  }
  const reopens = isPeriodOver(game) && gameClockMs > 0;
  const [end] = latestEntries(
    game,
    reopens ? 1 : 0,
    event => event.type === 'periodEnd' && event.period === game.currentPeriod,
  );
  const revision = end && {
    eventId: end.id,
    from: {undone: false},
    to: {undone: true},
  };
  const logged = logEntry(
    revision ? reviseEntry(game, revision.eventId, revision.to, now) : game,
    {type: 'clockEdit', gameClockMs, shotClockMs, ...(revision && {revision})},
    now,
  );
  const edited = withPending(
    {...logged, gameClockMs, shotClockMs},
    {
      countdown: reopens ? null : game.pending.countdown,
      shotExpiredAt: null,
      unwound: null,
    },
  );
  return isPeriodOver(edited) && !isPeriodOver(game)
    ? ranOut(edited, now.mono)
    : edited;
}

export const setClocks: Handler<'setClocks'> = (game, command, now) =>
  editClocks(
    game,
    command.gameClockMs ?? game.gameClockMs,
    command.shotClockMs ?? game.shotClockMs,
    now,
  );

export const nudgeClock: Handler<'nudgeClock'> = (game, {clock, byMs}, now) => {
  const nudged = (ms: number, max: number): number =>
    Math.min(max, Math.max(0, ms + byMs));
  const {gameClockMs, shotClockMs, profileSnapshot, currentPeriod} = game;
  const lengthMs = periodLengthMs(profileSnapshot, currentPeriod);
  const fullMs = shotLengthMs(game, 'full');
  return clock === 'game'
    ? editClocks(game, nudged(gameClockMs, lengthMs), shotClockMs, now)
    : editClocks(game, gameClockMs, nudged(shotClockMs, fullMs), now);
};

export const endPeriod: Handler<'endPeriod'> = (game, _, now) =>
  isPeriodOver(game) ? 'periodOver' : closePeriod(game, now);

/** Clocks stopped at the given point of the game, with a full shot clock. */
export function readyAt(game: Game, period: number, gameClockMs: number): Game {
  return withPending(
    {
      ...game,
      currentPeriod: period,
      gameClockMs,
      shotClockMs: shotLengthMs(game, 'full'),
      clockRunning: false,
      shotHeld: false,
    },
    {shotExpiredAt: null, unwound: null},
  );
}

export const nextPeriod: Handler<'nextPeriod'> = (game, _, now) => {
  if (!isPeriodOver(game)) {
    return 'periodNotOver';
  }
  if (!hasNextPeriod(game)) {
    return 'noNextPeriod';
  }
  const period = game.currentPeriod + 1;
  const gameClockMs = periodLengthMs(game.profileSnapshot, period);
  const logged = logEntry(
    game,
    {type: 'periodStart', period, gameClockMs},
    now,
  );
  return readyAt(logged, period, gameClockMs);
};
