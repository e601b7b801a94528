import {Button} from 'components/Button';
import {Notice} from 'components/Notice';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {problemsDismissed} from 'data/redux/storageHealth';
import {commonText} from 'i18n/en/common';
import {storageText} from 'i18n/en/storage';
import type {ReactElement} from 'react';

export function StorageNotices(): ReactElement {
  const dispatch = useAppDispatch();
  const {writeFailing, problems} = useAppSelector(state => state.storageHealth);
  const messages = problems.map(({key, kind}) =>
    storageText.problem(key, kind),
  );
  return (
    <>
      {writeFailing && (
        <Notice
          problem
          testID="write-failing"
          message={storageText.writeFailing}
        />
      )}
      {problems.length > 0 && (
        <Notice
          problem
          testID="storage-problem"
          message={[...new Set(messages)].join('\n')}>
          <Button
            label={commonText.ok}
            onPress={() => dispatch(problemsDismissed())}
          />
        </Notice>
      )}
    </>
  );
}
