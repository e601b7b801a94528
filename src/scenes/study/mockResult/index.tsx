import {Button} from 'components/Button';
import {Choice} from 'components/Choice';
import {Notice} from 'components/Notice';
import {Screen} from 'components/Screen';
import type {MockAttempt} from 'core/study/attempt';
import type {Bank} from 'features/study/bank';
import {commonText} from 'i18n/en/common';
import {resultText, studyText} from 'i18n/en/study';
import {useState, type ReactElement} from 'react';
import type {StudyProps} from '../types';
import {MarkedQuestion} from './MarkedQuestion';
import {Score} from './Score';
import {useAttempt} from './viewModel';

/** A usual mock fits in one page; one of the whole bank must not be drawn at once. */
const PAGE = 30;

function Questions({
  bank,
  attempt,
}: {
  bank: Bank;
  attempt: MockAttempt;
}): ReactElement {
  const [missedOnly, setMissedOnly] = useState(false);
  const [shown, setShown] = useState(PAGE);
  const {marks, score, total} = attempt;
  const listed = [...marks.keys()].filter(at => !missedOnly || !marks[at]);
  return (
    <>
      {score > 0 && score < total && (
        <Choice
          label={resultText.show}
          value={missedOnly}
          options={[
            {value: false, label: resultText.all(total)},
            {
              value: true,
              label: resultText.missed(total - score),
              testID: 'show-missed',
            },
          ]}
          onChange={setMissedOnly}
        />
      )}
      {listed.slice(0, shown).map(at => (
        <MarkedQuestion key={at} bank={bank} attempt={attempt} at={at} />
      ))}
      {listed.length > shown && (
        <Button
          label={studyText.showMore}
          testID="show-more"
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </>
  );
}

export function MockResultScene({
  bank,
  route,
}: StudyProps<'MockResult'>): ReactElement {
  const attempt = useAttempt(route.params.attemptId);
  return (
    <Screen title={resultText.title}>
      {attempt ? (
        <>
          <Score attempt={attempt} />
          <Questions bank={bank} attempt={attempt} />
        </>
      ) : (
        <Notice
          problem={attempt === null}
          message={attempt === null ? resultText.lost : commonText.loading}
        />
      )}
    </Screen>
  );
}
