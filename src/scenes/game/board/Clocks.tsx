import {Figure} from 'components/Figure';
import {Icon} from 'components/Icon';
import {Touch} from 'components/Touch';
import {palette} from 'configuration/palette';
import {hasShotClock, readClocks} from 'core/game/clocks';
import {gameClockText, shotClockText} from 'core/game/clockText';
import {useLiveGame, useTimed} from 'features/liveClock';
import {gameText} from 'i18n/en/game';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from 'theme/tokens';
import {useFixtures} from '../fixtures';
import {useLayout} from '../layout';
import {styles} from '../styles';
import {useBoardActions} from '../viewModel';

const GAME_SHARE = 0.67;
/** The widths of "00:00" and "0.0" in ems, with a margin. */
const GAME_EMS = 3.05;
const SHOT_EMS = 1.9;

function GameClock({size}: {size: number}): ReactElement {
  const {toggleSheet} = useBoardActions();
  const text = useTimed((game, now) =>
    gameClockText(readClocks(game, now).gameMs),
  );
  return (
    <Touch
      aria-label={gameText.gameClock(text)}
      testID="edit-clocks"
      onAct={() => toggleSheet({name: 'clocks'})}
      style={[styles.console, own.clock, styles.fill]}>
      <Figure size={size} testID="game-clock" style={own.game}>
        {text}
      </Figure>
      <View style={own.corner}>
        <Icon name="pencil" size={11} colour={palette.textMuted} />
      </View>
    </Touch>
  );
}

function ShotClock({
  size,
  width,
}: {
  size: number;
  width?: number;
}): ReactElement {
  const {act} = useBoardActions();
  const held = useLiveGame(game => game.shotHeld);
  const text = useTimed((game, now) => {
    const {shotMs} = readClocks(game, now);
    return shotMs === null ? null : shotClockText(shotMs);
  });
  return (
    <Touch
      instant
      aria-label={gameText.shotClock(text, held)}
      testID="hold-shot"
      onAct={at => act({type: 'holdShot'}, at)}
      style={[
        styles.console,
        own.clock,
        width ? {width} : styles.fill,
        held && own.held,
      ]}>
      <Figure
        size={held ? size * 0.7 : size}
        testID="shot-clock"
        style={own.shot}>
        {text}
      </Figure>
      {held && <Figure size={11}>{gameText.held}</Figure>}
    </Touch>
  );
}

export function Clocks(): ReactElement {
  const {clocks, gap} = useLayout();
  const both = hasShotClock(useFixtures());
  // A tablet on its side has the height for one clock above the other.
  const stacked = both && clocks.height > clocks.width / 2;
  const beside = both && !stacked;
  const gameWidth = clocks.width * (beside ? GAME_SHARE : 1);
  const shotWidth = beside ? clocks.width - gameWidth - gap : undefined;
  const height = stacked ? (clocks.height - gap) / 2 : clocks.height;
  const size = Math.floor(Math.min((height - 2) / 1.2, gameWidth / GAME_EMS));
  const shotSize = Math.min(size, (shotWidth ?? Infinity) / SHOT_EMS);
  return (
    <View style={[clocks, !stacked && styles.row, {gap}]}>
      <GameClock size={size} />
      {both && <ShotClock size={shotSize} width={shotWidth} />}
    </View>
  );
}

const own = StyleSheet.create({
  clock: {justifyContent: 'center'},
  game: {color: palette.digits},
  shot: {color: palette.barLow},
  held: {borderColor: palette.barLow, borderStyle: 'dashed'},
  corner: {position: 'absolute', top: space.xs, right: space.xs},
});
