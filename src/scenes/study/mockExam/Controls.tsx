import {Button} from 'components/Button';
import {UNANSWERED, type RunningMock} from 'core/study/mock';
import {mockText} from 'i18n/en/study';
import type {ReactElement} from 'react';
import type {ExamModel} from './viewModel';

interface Props {
  mock: RunningMock;
  exam: ExamModel;
}

export function Controls({mock: {items, position}, exam}: Props): ReactElement {
  const submit = (
    <Button
      grow
      tone="accent"
      label={mockText.submit}
      testID="submit-mock"
      onPress={() => exam.ask('submit')}
    />
  );
  if (exam.overview) {
    return (
      <>
        <Button
          grow
          label={mockText.abandon}
          testID="abandon-mock"
          onPress={() => exam.ask('abandon')}
        />
        {submit}
      </>
    );
  }
  const {flagged, answer} = items[position] ?? {};
  return (
    <>
      <Button
        iconOnly
        icon="chevron-left"
        label={mockText.previous}
        testID="previous-question"
        disabled={position === 0}
        onPress={() => exam.go(position - 1)}
      />
      <Button
        tone={flagged ? 'amber' : 'plain'}
        icon={flagged ? 'flag' : 'flag-outline'}
        label={flagged ? mockText.flagged : mockText.flag}
        testID="flag-question"
        onPress={() => exam.move({type: 'flag'})}
      />
      {position + 1 === items.length ? (
        submit
      ) : (
        <Button
          grow
          tone={answer === UNANSWERED ? 'plain' : 'accent'}
          label={answer === UNANSWERED ? mockText.skip : mockText.next}
          testID="next-question"
          onPress={() => exam.go(position + 1)}
        />
      )}
    </>
  );
}
