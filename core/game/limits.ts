export const MAX_PLAYERS = 15;
/** A busy game with every shot-clock reset has about 400. */
export const MAX_ENTRIES = 5000;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_INCIDENTS = 100;
export const MAX_DETAIL_LENGTH = 60;
export const MAX_PERIOD = 99;
export const MAX_CARRIED = 999;
export const MAX_ROSTER_TEXT = 5000;
