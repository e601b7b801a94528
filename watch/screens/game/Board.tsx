import {hasShotClock, isPeriodOver} from 'core/game/clocks';
import {shotLengthMs} from 'core/game/commands/timing';
import type {ShotLength} from 'core/game/commands/types';
import {hasNextPeriod} from 'core/game/standing';
import {periodLabel} from 'core/rules/periods';
import {useLiveGame} from 'features/liveClock';
import {useShownCues} from 'features/liveClock/useShownCues';
import {cueText} from 'i18n/en/cues';
import {watchText} from 'i18n/en/watch';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {toneFills, toneLabels} from 'theme/tones';
import {Key, keyStyles, NoKey} from '../../parts/Key';
import {Label} from '../../parts/Label';
import {KeyRow} from '../../parts/Pad';
import {useWatchSelector} from '../../store/state';
import {ClockTile} from './ClockTile';
import {ClockKey, LockKey} from './Menu';
import {styles} from './styles';
import {TeamTile} from './TeamTile';
import {TouchLock} from './TouchLock';
import type {Controls} from './viewModel';

const text = watchText.board;
const SHOT_LENGTHS: ShotLength[] = ['full', 'short'];

/** The keys that this moment of the game calls for. */
function TopKeys({controls}: {controls: Controls}): ReactElement {
  const game = useLiveGame(live => live);
  if (isPeriodOver(game)) {
    const next = periodLabel(game.profileSnapshot, game.currentPeriod + 1);
    return hasNextPeriod(game) ? (
      <Key
        label={text.nextPeriod(next)}
        width="cap"
        tone="green"
        testID="next-period"
        onAct={() => controls.play({type: 'nextPeriod'})}
      />
    ) : (
      <Key
        label={text.finish}
        width="cap"
        tone="accent"
        testID="finish-game"
        onAct={() => controls.open({name: 'endGame'})}
      />
    );
  }
  if (!hasShotClock(game)) {
    return (
      <>
        <ClockKey clock="game" width="narrow" controls={controls} />
        <LockKey width="narrow" controls={controls} />
      </>
    );
  }
  return (
    <>
      {SHOT_LENGTHS.map(length => {
        const seconds = shotLengthMs(game, length) / 1000;
        return (
          seconds > 0 && (
            <Key
              key={length}
              instant
              label={String(seconds)}
              spoken={text.resetSpoken}
              size="figure"
              width="narrow"
              tone="amber"
              testID={`reset-${length}`}
              onAct={at => controls.play({type: 'resetShot', length}, at)}
            />
          )
        );
      })}
    </>
  );
}

/** Lies over the top keys and lets touches through, so it hides no clock and blocks nothing. */
function Banner({message}: {message?: string}): ReactElement | null {
  // What time alone raises can be read off the clocks.
  const cue = useShownCues().find(({team}) => team);
  const cueWords = useLiveGame(game => cue && cueText.describe(game, cue));
  const unsure = useWatchSelector(state => state.live.clocksUnsure);
  const failing = useWatchSelector(state => state.storageHealth.writeFailing);
  const words =
    message ||
    cueWords ||
    (failing && watchText.notSaved) ||
    (unsure && watchText.checkClocks);
  return words ? (
    <View style={[styles.banner, toneFills.white]}>
      <Label
        size="small"
        numberOfLines={2}
        role="alert"
        testID="toast"
        style={toneLabels.white}>
        {words}
      </Label>
    </View>
  ) : null;
}

interface Props {
  controls: Controls;
  message?: string;
}

export function Board({controls, message}: Props): ReactElement {
  const locked = useWatchSelector(state => state.touchLock.locked);
  const {open} = controls;
  return (
    <>
      <View style={styles.board}>
        <View aria-disabled={locked} style={locked && keyStyles.disabled}>
          <KeyRow>
            <TopKeys controls={controls} />
          </KeyRow>
        </View>
        <KeyRow>
          <TeamTile
            team="home"
            onAct={() => open({name: 'team', team: 'home'})}
          />
          <ClockTile />
          <TeamTile
            team="away"
            onAct={() => open({name: 'team', team: 'away'})}
          />
        </KeyRow>
        <KeyRow>
          <Key
            label={text.undo}
            width="narrow"
            disabled={locked}
            testID="undo"
            onAct={controls.undo}
          />
          {locked ? (
            <NoKey />
          ) : (
            <Key
              label={text.menu}
              width="narrow"
              testID="game-menu"
              onAct={() => open({name: 'menu'})}
            />
          )}
        </KeyRow>
      </View>
      <Banner message={message} />
      {locked && <TouchLock />}
    </>
  );
}
