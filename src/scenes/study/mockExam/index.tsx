import {Button} from 'components/Button';
import {Dialog} from 'components/Dialog';
import {Row} from 'components/Row';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import {minutesAndSeconds} from 'core/game/clockText';
import {optionShowing, type RunningMock} from 'core/study/mock';
import type {Bank} from 'features/study/bank';
import {useMockCountdown} from 'features/study/clock';
import {useQuestion} from 'features/study/hooks';
import {QuestionPage} from 'features/study/QuestionPage';
import {Waiting} from 'features/study/Waiting';
import {mockText, questionText} from 'i18n/en/study';
import type {ReactElement} from 'react';
import type {StudyProps} from '../types';
import {Controls} from './Controls';
import {Overview} from './Overview';
import {styles} from './styles';
import {useExam, useRunningMock} from './viewModel';

const URGENT_SECONDS = 60;

function TimeLeft(): ReactElement {
  const seconds = useMockCountdown() ?? 0;
  const left = minutesAndSeconds(seconds);
  return (
    <Text
      variant="title"
      role="timer"
      aria-label={mockText.timeLeft(left)}
      testID="mock-time"
      style={seconds <= URGENT_SECONDS && styles.urgent}>
      {left}
    </Text>
  );
}

function Exam({bank, mock}: {bank: Bank; mock: RunningMock}): ReactElement {
  const {id, edition, items, position} = mock;
  const exam = useExam(mock);
  const {questionId = '', answer = null} = items[position] ?? {};
  const loading = useQuestion(bank, edition, questionId);
  const question = loading.value;
  const page = question ? (
    <QuestionPage
      question={question}
      showing={optionShowing(id, position)}
      choice={answer}
      onChoose={choice =>
        exam.move({type: 'answer', choice, correctIndex: question.correctIndex})
      }
    />
  ) : (
    <Waiting {...loading} />
  );
  return (
    <Screen
      fixed
      title={mockText.title}
      action={
        <Button
          iconOnly
          icon={exam.overview ? 'close' : 'view-grid'}
          label={exam.overview ? mockText.toQuestion : mockText.overview}
          testID="mock-overview"
          onPress={() => exam.showOverview(!exam.overview)}
        />
      }
      footer={<Controls mock={mock} exam={exam} />}>
      <Row wrap style={styles.strip}>
        <Text variant="small" colour="muted" testID="question-position">
          {exam.overview
            ? mockText.answered(items.length - exam.unanswered, items.length)
            : questionText.position(position + 1, items.length)}
        </Text>
        <TimeLeft />
      </Row>
      {exam.overview ? <Overview items={items} onGo={exam.go} /> : page}
      {exam.asking && (
        <Dialog
          title={mockText[`${exam.asking}Title`]}
          message={
            exam.asking === 'submit'
              ? mockText.submitBody(exam.unanswered, exam.flagged)
              : mockText.abandonBody
          }
          confirmLabel={mockText[exam.asking]}
          cancelLabel={mockText.keepGoing}
          onConfirm={exam.confirm}
          onCancel={() => exam.ask(null)}
        />
      )}
    </Screen>
  );
}

export function MockExamScene({
  bank,
}: StudyProps<'MockExam'>): ReactElement | null {
  const mock = useRunningMock();
  return mock && <Exam bank={bank} mock={mock} />;
}
