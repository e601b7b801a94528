import {Button} from 'components/Button';
import {Notice} from 'components/Notice';
import {commonText} from 'i18n/en/common';
import {questionText, studyText} from 'i18n/en/study';
import type {ReactElement} from 'react';
import type {Loading} from './lazy';

/** Stands in for what is loading, failed to load, or (null) is gone from the bank. */
export function Waiting({
  value,
  failed,
  retry,
}: Loading<unknown>): ReactElement {
  return failed ? (
    <Notice problem message={studyText.loadFailed}>
      <Button label={studyText.retry} testID="retry" onPress={retry} />
    </Notice>
  ) : (
    <Notice
      message={value === null ? questionText.removed : commonText.loading}
    />
  );
}
