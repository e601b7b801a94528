import {createAction, type Reducer} from '@reduxjs/toolkit';
import type {CommandType} from 'core/game/commands/types';
import type {Cue} from 'core/game/cues';
import type {Game} from 'core/game/model';
import {packedGameSchema, packGame} from 'core/game/packing';
import {deviceTimeSchema, type DeviceTime} from 'core/game/resume';
import type {Vault} from 'services/storage/vault';
import * as z from 'zod';
import {persisted} from '../persisted';

export interface LiveState {
  game: Game | null;
  /** The device's time at the last change, which shows a reboot since. */
  changedAt: DeviceTime | null;
  /** A reboot stopped running clocks, and the user has yet to check them. */
  clocksUnsure: boolean;
  /** The latest cues, for the screen to show. Not stored. */
  cues: Cue[];
}

const NO_GAME: LiveState = {
  game: null,
  changedAt: null,
  clocksUnsure: false,
  cues: [],
};

type Change = Partial<LiveState>;
/** A new game, as opposed to a reopened one. */
export const gameStarted = createAction<Change & {game: Game}>('live/started');
/** `meta` names the command that made the change, if one did. */
export const liveChanged = createAction(
  'live/changed',
  (payload: Change, meta?: CommandType) => ({payload, meta}),
);
export const liveCleared = createAction('live/cleared');

// A plain reducer: the core has already made the new game, and Immer would walk it on every tap.
const reducer: Reducer<LiveState> = (state = NO_GAME, action) => {
  if (liveChanged.match(action)) {
    return {...state, ...action.payload};
  }
  if (gameStarted.match(action)) {
    return {...NO_GAME, ...action.payload};
  }
  return liveCleared.match(action) ? NO_GAME : state;
};

const storedSchema = z.object({
  game: packedGameSchema.nullable(),
  changedAt: deviceTimeSchema.nullable(),
  clocksUnsure: z.boolean(),
});

function toJson({game, changedAt, clocksUnsure}: LiveState): string {
  const rest = JSON.stringify({changedAt, clocksUnsure}).slice(1);
  return `{"game":${game && packGame(game)},${rest}`;
}

export function storedLiveReducer(vault: Vault): Reducer<LiveState> {
  return persisted(vault, {name: 'live', reducer}, storedSchema, toJson);
}
