import type {PlayType} from 'core/game/commands/types';

const TYPES: Record<PlayType, string> = {
  score: 'Score',
  foul: 'Foul',
  timeout: 'Time-out',
  incident: 'Note',
};

export const logText = {
  title: 'Log',
  empty: 'No entries yet.',
  hint: 'Tap an entry to correct, void or restore it.',
  insert: 'Insert',
  insertTitle: 'Late entry',
  editTitle: 'Correct',
  void: 'Void entry',
  restore: 'Restore entry',
  type: 'Entry',
  types: TYPES,
  team: 'Team',
  player: 'Player',
  noPlayer: 'No player',
  bench: 'Bench',
  points: 'Points',
  kind: 'Kind',
  period: 'Period',
  clock: 'Game clock',
  note: 'Note',
  undoCorrection: (what: string): string => `Undo ${what}`,
};

export const playerText = {
  number: 'Number',
  name: 'Name (optional)',
};
