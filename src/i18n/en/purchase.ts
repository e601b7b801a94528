import {FREE_GAMES, type Feature} from 'core/access/gates';

const reasons: Record<Feature, string> = {
  newGame: `You have used your ${FREE_GAMES} free games. They stay yours either way.`,
  report: 'The signed PDF report is part of the full version.',
  statistics: 'History and statistics are part of the full version.',
  fullBank: 'The rest of the study questions are part of the full version.',
  watch: 'The watch app is part of the full version.',
  sync: 'Cloud sync is part of the full version.',
  upgrade: `The free version has ${FREE_GAMES} games and 20 study questions.`,
};

export const purchaseText = {
  title: 'Full version',
  headline: 'Unlock everything',
  terms: 'Pay once. No subscription and no account.',
  reasons,
  benefits: {
    newGame: 'Unlimited games',
    report: 'Signed PDF game reports',
    statistics: 'History and statistics by team and player',
    fullBank: 'Every study question, for both editions',
    watch: 'The Wear OS watch app',
    sync: 'Cloud sync between your devices',
  },
  buy: 'Unlock',
  buyFor: (price: string): string => `Unlock for ${price}`,
  noPrice: 'The price could not be loaded. The store shows it before you pay.',
  restore: 'Restore purchase',
  waiting: 'Waiting for the store…',
  preview: 'This is a preview: purchases are not real, and nothing is charged.',
  setbacks: {
    cancelled: 'Cancelled. Nothing was charged.',
    pending:
      'Your payment is pending. Everything unlocks by itself once the store approves it.',
    owned:
      'The store says that you own this already, or that a payment is under way. Tap Restore purchase.',
    unreachable:
      'The store could not be reached. Check your connection and try again.',
    unavailable:
      'The store does not offer the full version right now. Try again later.',
    notAllowed:
      'Purchases are not allowed here. Check your store account and this device’s restrictions.',
    failed:
      'The store reported an error. Try again, or tap Restore purchase if you were charged.',
    nothingToRestore:
      'No purchase was found. Check that you are signed in to the store with the account that bought it.',
  },
  panel: {
    unlocked: 'Everything is unlocked. Thank you!',
    used: (games: number): string =>
      `You are on the free version, with ${games} of ${FREE_GAMES} games used.`,
    open: 'Unlock the full version',
  },
};
