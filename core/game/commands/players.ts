import {fitsName, tidyName} from '../../text/names';
import {MAX_PLAYERS} from '../limits';
import {nextStamp, recordId} from '../log';
import type {Game, Player} from '../model';
import {parseShirtNumber} from '../roster';
import {findPlayer, rosterOf} from '../standing';
import type {Handler, Refusal} from './types';

function savePlayer(game: Game, typed: Player): Game | Refusal {
  const number = parseShirtNumber(typed.number);
  const name = tidyName(typed.name ?? '');
  const others = game.players.filter(({id}) => id !== typed.id);
  if (number === null) {
    return 'badNumber';
  }
  if (others.some(p => p.team === typed.team && p.number === number)) {
    return 'numberInUse';
  }
  if (!fitsName(name)) {
    return 'nameTooLong';
  }
  return {
    ...game,
    players: [...others, {...typed, number, name: name || null}],
  };
}

export const addPlayer: Handler<'addPlayer'> = (game, command, now) => {
  const {team, number, name} = command;
  if (rosterOf(game, team).length >= MAX_PLAYERS) {
    return 'rosterFull';
  }
  return savePlayer(game, {
    id: recordId(game.players.length, now),
    gameId: game.id,
    team,
    number,
    name,
    updatedAt: now.wall,
  });
};

export const editPlayer: Handler<'editPlayer'> = (game, command, now) => {
  const {playerId, number, name} = command;
  const player = findPlayer(game, playerId);
  if (!player) {
    return 'unknownPlayer';
  }
  const updatedAt = nextStamp(player.updatedAt, now);
  return savePlayer(game, {...player, number, name, updatedAt});
};
