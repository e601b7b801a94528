import {Key} from 'components/Key';
import {isPeriodOver} from 'core/game/clocks';
import {breakFoul} from 'core/game/commands/corrections';
import {canPlayOn, shotLengthMs} from 'core/game/commands/timing';
import type {ShotLength} from 'core/game/commands/types';
import {canKeepTime, redoTarget} from 'core/game/commands/undo';
import type {Game} from 'core/game/model';
import {hasNextPeriod, isFullTime} from 'core/game/standing';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {liveChanged} from 'data/redux/live/slice';
import {liveGameOf, useLiveGame, useTimed} from 'features/liveClock';
import {useShownCues} from 'features/liveClock/useShownCues';
import {gameText} from 'i18n/en/game';
import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {shallowEqual} from 'react-redux';
import type {Tone} from 'theme/tones';
import {useLayout} from '../layout';
import {styles} from '../styles';
import {useBoardActions, useFinish} from '../viewModel';
import {entryMessage, Line} from './Line';
import {newsOf} from './Status';

interface Offer {
  testID: string;
  label: string;
  tone?: Tone;
  take(eventTimestamp?: number): void;
}

const standingOffers = (game: Game) => ({
  redo: redoTarget(game) !== undefined,
  keepTime: canKeepTime(game),
  breakFoul: breakFoul(game) !== undefined,
  nextPeriod: isPeriodOver(game) && hasNextPeriod(game),
  fullTime: isFullTime(game),
  untouched: game.events.length === 0 && !game.clockRunning,
  full: shotLengthMs(game, 'full') / 1000,
  short: shotLengthMs(game, 'short') / 1000,
});

function useOffers(): Offer[] {
  const {act, toggleSheet} = useBoardActions();
  const dispatch = useAppDispatch();
  const finish = useFinish();
  const on = useLiveGame(standingOffers, shallowEqual);
  const playOn = useTimed(canPlayOn);
  const unsure = useAppSelector(state => state.live.clocksUnsure);
  const text = gameText.pad;
  const playOnOffer = (length: ShotLength, testID: string): Offer | false =>
    playOn &&
    on[length] > 0 && {
      testID,
      label: text.playOn(on[length]),
      tone: 'green',
      take: at => act({type: 'playOn', length}, at),
    };
  const offers: (Offer | false)[] = [
    playOnOffer('full', 'play-on'),
    playOnOffer('short', 'play-on-short'),
    unsure && {
      testID: 'check-clocks-edit',
      label: text.editClocks,
      take: () => toggleSheet({name: 'clocks'}),
    },
    unsure && {
      testID: 'clocks-right',
      label: text.clocksRight,
      take: () => dispatch(liveChanged({clocksUnsure: false})),
    },
    on.redo && {
      testID: 'redo',
      label: text.redo,
      take: () => act({type: 'redo'}),
    },
    on.keepTime && {
      testID: 'keep-time',
      label: text.keepTime,
      tone: 'amber',
      take: () => act({type: 'keepTime'}),
    },
    on.breakFoul && {
      testID: 'during-break',
      label: text.duringBreak,
      take: () => act({type: 'countInNextPeriod'}),
    },
    on.fullTime && {
      testID: 'finish-game',
      label: on.nextPeriod ? text.acceptDraw : text.finish,
      tone: on.nextPeriod ? 'plain' : 'green',
      take: () => finish(),
    },
    on.nextPeriod && {
      testID: 'next-period',
      label: on.fullTime ? text.overtime : text.nextPeriod,
      tone: 'green',
      take: () => act({type: 'nextPeriod'}),
    },
  ];
  const shown = offers.filter(offer => offer !== false);
  const takeOver: Offer = {
    testID: 'offer-take-over',
    label: text.takeOver,
    take: () => toggleSheet({name: 'takeover'}),
  };
  return shown.length === 0 && on.untouched ? [takeOver] : shown;
}

/** The entry after whichever the first line shows. */
function EarlierEntry(): ReactElement {
  const cues = useShownCues();
  return (
    <Line
      read={state =>
        entryMessage(liveGameOf(state), newsOf(state, cues) ? 0 : 1)
      }
    />
  );
}

export const Offers = memo((): ReactElement => {
  const {gap, scale, pad} = useLayout();
  const offers = useOffers();
  // Keys under a chosen player's actions would still be within a screen reader's reach.
  const covered = useAppSelector(
    state => offers.length > 0 && state.board.selection !== null,
  );
  const size = Math.min(16 * scale, pad.width / offers.length / 5);
  return offers.length === 0 ? (
    <EarlierEntry />
  ) : (
    <View
      style={[
        styles.row,
        styles.fill,
        styles.flat,
        {gap},
        covered && styles.hidden,
      ]}>
      {offers.map(({take, ...key}) => (
        <Key key={key.testID} {...key} size={size} lines={2} onAct={take} />
      ))}
    </View>
  );
});
