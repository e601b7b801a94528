import {Button} from 'components/Button';
import {Panel} from 'components/Panel';
import {Row} from 'components/Row';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import type {Question} from 'core/study/article';
import {isSecondTry, tallyOf} from 'core/study/sitting';
import {Bar} from 'features/study/Bar';
import {Passage} from 'features/study/Passage';
import {QuestionPage} from 'features/study/QuestionPage';
import {Unlock} from 'features/study/Unlock';
import {Waiting} from 'features/study/Waiting';
import {questionText, sittingText} from 'i18n/en/study';
import {useEffect, type ReactElement} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import type {StudyProps} from '../types';
import {Ending} from './Ending';
import {styles} from './styles';
import {useSitting} from './viewModel';

interface VerdictProps {
  question: Question;
  choice: number;
  schedule: string | null;
}

function Verdict({question, choice, schedule}: VerdictProps): ReactElement {
  const correct = choice === question.correctIndex;
  const word = correct ? questionText.correct : questionText.wrong;
  useEffect(() => AccessibilityInfo.announceForAccessibility(word), [word]);
  return (
    <Panel style={correct ? styles.right : styles.wrong}>
      <Row wrap style={styles.spread}>
        <Text
          variant="title"
          colour={correct ? 'good' : 'error'}
          role="status"
          testID="answer-result">
          {word}
        </Text>
        <Text variant="small" colour="muted" testID="next-due">
          {schedule}
        </Text>
      </Row>
      {!correct && (
        <Text variant="strong" colour="good">
          {questionText.answerIs(question.options[question.correctIndex] ?? '')}
        </Text>
      )}
      <Passage question={question} />
    </Panel>
  );
}

export function SittingScene(props: StudyProps<'StudySitting'>): ReactElement {
  const {bank, route, navigation} = props;
  const {by} = route.params.source;
  const title =
    sittingText[by === 'practice' || by === 'review' ? by : 'drill'];
  const model = useSitting(bank, route.params);
  const {queue, position, planned, choice} = model.sitting;
  const question = model.question.value;

  if (position === queue.length) {
    return (
      <Screen
        title={title}
        footer={
          <Button
            grow
            tone="accent"
            label={sittingText.done}
            testID="sitting-done"
            onPress={navigation.goBack}
          />
        }>
        <Ending sitting={model.sitting} />
        {planned > 0 && (
          <Unlock chapters={bank.chapters[route.params.edition]} />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      fixed
      title={title}
      footer={
        choice !== null && (
          <Button
            grow
            tone="accent"
            label={
              position + 1 < queue.length
                ? questionText.next
                : questionText.finish
            }
            testID="next-question"
            onPress={model.next}
          />
        )
      }>
      <View style={styles.strip}>
        <Text variant="label" colour="muted" testID="question-position">
          {isSecondTry(model.sitting)
            ? questionText.secondTry(
                position - planned + 1,
                queue.length - planned,
              )
            : questionText.position(position + 1, planned)}
        </Text>
        <Bar {...tallyOf(model.sitting)} />
      </View>
      {question ? (
        <QuestionPage
          question={question}
          showing={model.showing}
          choice={choice}
          onChoose={
            choice === null
              ? picked => model.answer(picked, question.correctIndex)
              : undefined
          }
          verdict={
            choice !== null && (
              <Verdict
                question={question}
                choice={choice}
                schedule={model.schedule}
              />
            )
          }
        />
      ) : (
        <Waiting {...model.question} />
      )}
    </Screen>
  );
}
