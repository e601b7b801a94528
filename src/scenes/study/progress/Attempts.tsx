import {Button} from 'components/Button';
import {Panel} from 'components/Panel';
import {Text} from 'components/Text';
import type {Edition} from 'core/rules/editions';
import {hasPassed, percentOf} from 'core/study/attempt';
import {useAppSelector} from 'data/redux/hooks';
import dayjs from 'dayjs';
import {useAppNavigation} from 'features/navigation/routes';
import {LinkRow} from 'features/study/LinkRow';
import {Trend} from 'features/study/Trend';
import {progressText, resultText, studyText} from 'i18n/en/study';
import {useState, type ReactElement} from 'react';

const FIRST_PAGE = 3;
const PAGE = 20;

export function Attempts({edition}: {edition: Edition}): ReactElement {
  const navigation = useAppNavigation();
  const attempts = useAppSelector(state => state.study.attempts[edition]);
  const [shown, setShown] = useState(FIRST_PAGE);
  return (
    <Panel title={progressText.mocks}>
      {attempts.length > 0 ? (
        <Trend attempts={attempts} />
      ) : (
        <Text colour="muted">{progressText.noMocks}</Text>
      )}
      {attempts
        .slice(-shown)
        .reverse()
        .map(attempt => (
          <LinkRow
            key={attempt.id}
            title={progressText.attempt(
              resultText.verdict(hasPassed(attempt)),
              studyText.outOf(attempt.score, attempt.total),
              percentOf(attempt),
            )}
            detail={dayjs(attempt.startedAt).format(studyText.timeFormat)}
            testID="attempt-row"
            onPress={() =>
              navigation.navigate('MockResult', {attemptId: attempt.id})
            }
          />
        ))}
      {attempts.length > shown && (
        <Button
          label={studyText.showMore}
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </Panel>
  );
}
