import {Figure} from 'components/Figure';
import type {Game, GameEvent} from 'core/game/model';
import {gameClockText} from 'core/game/clockText';
import {latestEntries} from 'core/game/log';
import {useAppSelector} from 'data/redux/hooks';
import type {RootState} from 'data/redux/store';
import {entryText} from 'i18n/en/entries';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {flat} from 'theme/flat';
import {font, space} from 'theme/tokens';
import {toneFills, toneLabels, type Tone} from 'theme/tones';
import {useLayout} from '../layout';
import {styles} from '../styles';

export interface Message {
  lead?: string;
  text: string;
  tone?: Tone;
  testID?: string;
}

/** A signal this short is set large enough to take in at a glance. */
const SHORT_NEWS = 22;

/** Resets come too often to be worth a line; the Undo button names them. */
const worthALine = ({type}: GameEvent): boolean => type !== 'shotReset';

/** The last entry, or the one `back` before it. */
export function entryMessage(game: Game, back: number): Message | null {
  const entry = latestEntries(game, back + 1, worthALine)[back];
  return entry
    ? {
        lead: gameClockText(entry.gameClockMs),
        text: entryText.describe(game, entry),
      }
    : null;
}

type Read = (state: RootState) => Message | null;

function Words({read}: {read: Read}): ReactElement {
  const {scale} = useLayout();
  const message = useAppSelector(read, shallowEqual);
  const {lead, text = '', tone, testID} = message ?? {};
  return (
    <Figure
      size={(tone && text.length < SHORT_NEWS ? 17 : 13) * scale}
      numberOfLines={2}
      testID={testID}
      style={tone ? [own.text, toneLabels[tone]] : own.text}>
      {lead === undefined ? text : `${lead} · ${text}`}
    </Figure>
  );
}

/** Its words redraw by themselves, and its box only with its tone. */
export function Line(props: {
  read: Read;
  tone?: Tone;
  children?: ReactNode;
}): ReactElement {
  const {read, tone, children} = props;
  return (
    <View style={[own.line, styles.console, tone && toneFills[tone]]}>
      <Words read={read} />
      {children}
    </View>
  );
}

const own = StyleSheet.create({
  line: {
    ...flat,
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
  },
  text: {flex: 1, minWidth: 0, textAlign: 'left', fontFamily: font.extraBold},
});
