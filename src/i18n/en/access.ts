export const accessText = {
  finishFirst: 'Finish the live game first.',
  paidAfterGame: 'This is a paid feature. Unlock it after the game.',
};
