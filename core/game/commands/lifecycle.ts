import {fitsName, tidyName} from '../../text/names';
import {MAX_DETAIL_LENGTH} from '../limits';
import {nextStamp} from '../log';
import {NOTHING_PENDING, type Game} from '../model';
import {caughtUp} from '../standing';
import type {Handler} from './types';

/** Stops the clocks at their stored values and forgets every monotonic time. */
export function withoutAnchors(game: Game): Game {
  return {...game, clockRunning: false, anchor: 0, pending: NOTHING_PENDING};
}

export const finish: Handler<'finish'> = (game, {walkover}, now) => ({
  ...withoutAnchors(game),
  status: 'finished',
  finishedAt: new Date(now.wall).toISOString(),
  walkover: walkover ?? null,
  resultUpdatedAt: nextStamp(game.resultUpdatedAt, now),
});

export const reopen: Handler<'reopen'> = game => ({
  ...caughtUp(game),
  status: 'live',
  finishedAt: null,
  walkover: null,
});

export const swapSides: Handler<'swapSides'> = game => ({
  ...game,
  sidesSwapped: !game.sidesSwapped,
});

export const renameTeams: Handler<'renameTeams'> = (game, command, now) => {
  const homeName = tidyName(command.homeName);
  const awayName = tidyName(command.awayName);
  if (!homeName || !awayName) {
    return 'nameMissing';
  }
  const detailsUpdatedAt = nextStamp(game.detailsUpdatedAt, now);
  return fitsName(homeName) && fitsName(awayName)
    ? {...game, homeName, awayName, detailsUpdatedAt}
    : 'nameTooLong';
};

export const describe: Handler<'describe'> = (game, command, now) => {
  const details = {
    competition: tidyName(command.competition),
    venue: tidyName(command.venue),
    referee: tidyName(command.referee),
  };
  const detailsUpdatedAt = nextStamp(game.detailsUpdatedAt, now);
  return Object.values(details).every(text => fitsName(text, MAX_DETAIL_LENGTH))
    ? {...game, ...details, detailsUpdatedAt}
    : 'detailTooLong';
};
