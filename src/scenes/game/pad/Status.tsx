import {Figure} from 'components/Figure';
import {countdownText} from 'core/game/clockText';
import {redoTarget} from 'core/game/commands/undo';
import {activeCountdown} from 'core/game/countdown';
import type {Cue} from 'core/game/cues';
import {findEntry} from 'core/game/log';
import type {Countdown, Game} from 'core/game/model';
import {useAppSelector} from 'data/redux/hooks';
import type {RootState} from 'data/redux/store';
import {liveGameOf, useTimed} from 'features/liveClock';
import {useShownCues} from 'features/liveClock/useShownCues';
import {cueText} from 'i18n/en/cues';
import {entryText} from 'i18n/en/entries';
import {gameText} from 'i18n/en/game';
import {storageText} from 'i18n/en/storage';
import {memo, type ReactElement} from 'react';
import {toneLabels, type Tone} from 'theme/tones';
import {useLayout} from '../layout';
import {entryMessage, Line, type Message} from './Line';

function countdownMessage(game: Game, countdown: Countdown): Message {
  const timeout =
    countdown.kind === 'timeout' && findEntry(game, countdown.eventId);
  return {
    text: timeout
      ? entryText.describe(game, timeout)
      : gameText.pad.countdown(countdown.kind),
  };
}

/** What the pad's first line says, where it is not the last entry. The most pressing comes first. */
export function newsOf(state: RootState, cues: Cue[]): Message | null {
  const game = liveGameOf(state);
  if (cues.length > 0) {
    const text = cueText.describeAll(game, cues);
    return {text, tone: 'red', testID: 'signal'};
  }
  if (state.storageHealth.writeFailing) {
    const text = storageText.writeFailing;
    return {text, tone: 'amber', testID: 'write-failing'};
  }
  if (state.live.clocksUnsure) {
    const text = gameText.pad.clocksUnsure;
    return {text, tone: 'amber', testID: 'check-clocks'};
  }
  const undone = redoTarget(game);
  if (undone) {
    return {lead: gameText.pad.undone, text: entryText.describe(game, undone)};
  }
  const countdown = activeCountdown(game);
  return countdown && countdownMessage(game, countdown);
}

function CountdownDigits({tone}: {tone?: Tone}): ReactElement | null {
  const {scale} = useLayout();
  const text = useTimed((game, now) => {
    const leftMs = (activeCountdown(game)?.endsAt ?? now) - now;
    return leftMs > 0 ? countdownText(leftMs) : null;
  });
  return text === null ? null : (
    <Figure
      size={26 * scale}
      testID="countdown"
      style={tone && toneLabels[tone]}>
      {text}
    </Figure>
  );
}

export const Status = memo((): ReactElement => {
  const cues = useShownCues();
  const tone = useAppSelector(state => newsOf(state, cues)?.tone);
  const read = (state: RootState): Message =>
    newsOf(state, cues) ??
    entryMessage(liveGameOf(state), 0) ?? {text: gameText.pad.hint};
  return (
    <Line read={read} tone={tone}>
      <CountdownDigits tone={tone} />
    </Line>
  );
});
