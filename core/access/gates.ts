export const FREE_GAMES = 3;

export type Feature =
  'newGame' | 'report' | 'statistics' | 'fullBank' | 'watch' | 'sync';

export interface Standing {
  paid: boolean;
  gamesStarted: number;
  gameIsLive: boolean;
}

/** `toast` stands in for the paywall while a game is live. */
export type Verdict = 'allow' | 'paywall' | 'toast';

export function decide(feature: Feature, standing: Standing): Verdict {
  const {paid, gamesStarted, gameIsLive} = standing;
  if (feature === 'newGame' && gameIsLive) {
    return 'toast';
  }
  if (paid || (feature === 'newGame' && gamesStarted < FREE_GAMES)) {
    return 'allow';
  }
  return gameIsLive ? 'toast' : 'paywall';
}
