import {Columns} from 'components/Columns';
import {Panel} from 'components/Panel';
import {Text} from 'components/Text';
import type {Question} from 'core/study/article';
import {useRef, type ReactElement, type ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {space} from 'theme/tokens';
import {useWindowFit} from 'theme/useWindowFit';
import {Options} from './Options';

/** The share of the window that stays above the verdict. Sideways there is none to spare. */
const ABOVE_VERDICT = 0.35;
const SHORT_WINDOW = 480;

interface Props {
  question: Question;
  showing: string;
  choice: number | null;
  onChoose?(choice: number): void;
  /** Scrolled into view when it appears. */
  verdict?: ReactNode;
}

/** A stem and its options. Each showing starts at the top. */
export function QuestionPage({verdict, ...options}: Props): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const {height, gutter, size} = useWindowFit();
  const stacked = size === 'phone';
  const above = height < SHORT_WINDOW ? 0 : height * ABOVE_VERDICT;
  const revealed = verdict && (
    <View
      onLayout={({nativeEvent: {layout}}) =>
        scroller.current?.scrollTo({
          y: Math.max(0, layout.y - above),
        })
      }>
      {verdict}
    </View>
  );
  return (
    <ScrollView
      key={options.showing}
      ref={scroller}
      tabIndex={0}
      // Reaches into the page's margins, which would clip the panels' glow.
      style={{marginHorizontal: -gutter}}
      contentContainerStyle={[styles.content, {paddingHorizontal: gutter}]}>
      <Columns>
        <>
          <Panel>
            <Text variant="heading" testID="question-stem">
              {options.question.stem}
            </Text>
          </Panel>
          {!stacked && revealed}
        </>
        <Options {...options} />
      </Columns>
      {stacked && revealed}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {gap: space.md, paddingVertical: space.xs},
});
