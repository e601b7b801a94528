import type {Cue} from 'core/game/cues';
import {teamName, type Game} from 'core/game/model';
import {findPlayer} from 'core/game/standing';

function describe(game: Game, {kind, team, playerId}: Cue): string {
  const side = team ? teamName(game, team) : '';
  switch (kind) {
    case 'shotClock':
      return 'Shot clock expired';
    case 'periodEnd':
      return 'End of period';
    case 'foulOut':
      return playerId
        ? `${side} #${findPlayer(game, playerId)?.number} is out`
        : `${side} coach is disqualified`;
    case 'bonus':
      return `Bonus lamp on for ${side}`;
    case 'warning':
      return 'Warning signal';
    case 'countdownEnd':
      return 'Time to play';
  }
}

/** Cues that fell together or in one gap. A warning says nothing once its countdown is over. */
function describeAll(game: Game, cues: Cue[]): string {
  const over = cues.some(({kind}) => kind === 'countdownEnd');
  const news = cues.filter(({kind}) => !over || kind !== 'warning');
  return [...new Set(news.map(cue => describe(game, cue)))].join('. ');
}

export const cueText = {describe, describeAll};
