import {Panel} from 'components/Panel';
import {Text} from 'components/Text';
import {tallyOf, type Sitting} from 'core/study/sitting';
import {Bar} from 'features/study/Bar';
import {sittingText, studyText} from 'i18n/en/study';
import type {ReactElement} from 'react';

/** Only Review can start with no questions. */
export function Ending({sitting}: {sitting: Sitting}): ReactElement {
  const tally = tallyOf(sitting);
  return sitting.planned === 0 ? (
    <Panel title={sittingText.emptyTitle}>
      <Text>{sittingText.emptyBody}</Text>
    </Panel>
  ) : (
    <Panel title={sittingText.doneTitle}>
      <Text variant="display" testID="sitting-score">
        {studyText.outOf(tally.right, tally.total)}{' '}
        <Text colour="muted">{sittingText.firstTime}</Text>
      </Text>
      <Bar {...tally} />
      <Text>{sittingText.missed(tally.wrong)}</Text>
    </Panel>
  );
}
