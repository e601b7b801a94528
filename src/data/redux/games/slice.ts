import {createAction, createSelector, type Reducer} from '@reduxjs/toolkit';
import {cardOf, type GameCard} from 'core/game/card';
import type {Game} from 'core/game/model';
import type {LiveState} from '../live/slice';

export type GameRef = Pick<Game, 'id' | 'createdAt'>;
/** Sync tells its own changes from those that it has to send. */
export type Origin = 'here' | 'sync';

/** A view of the finished games, each of which is stored under its own key. */
export interface GamesState {
  /** Every finished game, newest first. */
  index: GameRef[];
  /** The cards read so far. */
  cards: Record<string, GameCard>;
  /** The game on the Summary screen. */
  open: Game | null;
}

export const indexLoaded = createAction<GameRef[]>('games/indexLoaded');
export const cardsLoaded = createAction<GameCard[]>('games/cardsLoaded');
export const gameOpened = createAction<Game | null>('games/opened');
export const gameSaved = createAction<{game: Game; origin: Origin}>(
  'games/saved',
);
export const gameDeleted = createAction<{id: string; origin: Origin}>(
  'games/deleted',
);
/** The stored game is gone or was set aside, which is no deletion by the user. */
export const gameLost = createAction<{id: string}>('games/lost');

const newestFirst = (a: GameRef, b: GameRef): number =>
  a.createdAt < b.createdAt ? 1 : -1;

function withGame(state: GamesState, game: Game): GamesState {
  const {id, createdAt} = game;
  const listed = state.index.some(ref => ref.id === id);
  return {
    index: listed
      ? state.index
      : [{id, createdAt}, ...state.index].sort(newestFirst),
    cards: {...state.cards, [id]: cardOf(game)},
    open: state.open?.id === id ? game : state.open,
  };
}

function withoutGame(state: GamesState, id: string): GamesState {
  const cards = {...state.cards};
  delete cards[id];
  return {
    index: state.index.filter(ref => ref.id !== id),
    cards,
    open: state.open?.id === id ? null : state.open,
  };
}

const EMPTY: GamesState = {index: [], cards: {}, open: null};

export const gamesReducer: Reducer<GamesState> = (state = EMPTY, action) => {
  if (indexLoaded.match(action)) {
    return {...state, index: [...action.payload].sort(newestFirst)};
  }
  if (cardsLoaded.match(action)) {
    const read = action.payload.map(card => [card.id, card]);
    return {...state, cards: {...Object.fromEntries(read), ...state.cards}};
  }
  if (gameOpened.match(action)) {
    return {...state, open: action.payload};
  }
  if (gameSaved.match(action)) {
    return withGame(state, action.payload.game);
  }
  if (gameDeleted.match(action) || gameLost.match(action)) {
    return withoutGame(state, action.payload.id);
  }
  return state;
};

/** Leaves out a reopened game. Its stored copy is stale, and its next finish would overwrite any correction. */
export const selectPastGames = createSelector(
  (state: {games: GamesState}) => state.games.index,
  (state: {live: LiveState}) => state.live.game?.id,
  (index, liveId): GameRef[] => index.filter(({id}) => id !== liveId),
);
