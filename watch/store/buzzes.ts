/** Answers to touches, lighter than the game's cues. Start is one pulse, and Stop two. */
export const BUZZES = {start: [160], stop: [50, 70, 50], unlock: [30]};
