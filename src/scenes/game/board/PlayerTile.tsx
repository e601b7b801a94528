import {Figure} from 'components/Figure';
import {Touch} from 'components/Touch';
import {palette} from 'configuration/palette';
import type {Player} from 'core/game/model';
import {foulState, type FoulState} from 'core/game/standing';
import {playerTotals} from 'core/game/totals';
import {useAppSelector} from 'data/redux/hooks';
import type {RootState} from 'data/redux/store';
import {liveGameOf} from 'features/liveClock';
import {gameText} from 'i18n/en/game';
import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {radius} from 'theme/tokens';
import {toneFills, toneLabels} from 'theme/tones';
import type {TileGrid} from '../layout';
import {styles} from '../styles';
import {useBoardActions} from '../viewModel';

interface Props {
  player: Player;
  teamName: string;
  grid: TileGrid;
  place: number;
}

interface Look {
  fouls: number;
  state: FoulState;
  chosen: boolean;
}

const looks = new Map<number, Look>();

/** The same object for the same look, since thirty tiles compare theirs on every tap. */
function lookOf(root: RootState, id: string): Look {
  const game = liveGameOf(root);
  const {fouls, out} = playerTotals(game, id);
  const chosen = root.board.selection?.playerId === id;
  const limit = game.profileSnapshot.playerFoulLimit;
  const key = (fouls * 16 + limit) * 4 + (out ? 2 : 0) + (chosen ? 1 : 0);
  let look = looks.get(key);
  if (!look) {
    look = {fouls, state: foulState(game, id), chosen};
    looks.set(key, look);
  }
  return look;
}

export const PlayerTile = memo(
  ({player, teamName, grid, place}: Props): ReactElement => {
    const {id, team, number, name} = player;
    const {select} = useBoardActions();
    const {fouls, state, chosen} = useAppSelector(root => lookOf(root, id));
    const tone = (
      {clear: chosen ? 'white' : 'plain', warning: 'amber', out: 'red'} as const
    )[state];
    const who = [teamName, name, number].filter(Boolean).join(' ');
    const foulsText = gameText.tileFouls(fouls, state);
    return (
      <Touch
        aria-label={gameText.tile(who, foulsText, state)}
        aria-expanded={chosen}
        testID={`player-${team}-${number}`}
        onAct={() => select({team, playerId: id})}
        style={[
          own.tile,
          toneFills[tone],
          grid.places[place],
          chosen && state !== 'clear' && own.ringed,
        ]}>
        <Figure size={grid.numberSize} style={toneLabels[tone]}>
          {number}
        </Figure>
        <Figure
          size={grid.foulsSize}
          testID={`fouls-${team}-${number}`}
          style={tone === 'plain' ? styles.muted : toneLabels[tone]}>
          {foulsText}
        </Figure>
      </Touch>
    );
  },
);

const own = StyleSheet.create({
  tile: {justifyContent: 'center', borderRadius: radius.md},
  ringed: {boxShadow: `inset 0 0 0 3px ${palette.text}`},
});
