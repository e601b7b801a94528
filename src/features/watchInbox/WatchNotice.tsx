import {Button} from 'components/Button';
import {Notice} from 'components/Notice';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {refusalsDismissed, selectRefusal} from 'data/redux/watchTransfers';
import {commonText} from 'i18n/en/common';
import {watchInboxText} from 'i18n/en/watchInbox';
import type {ReactElement} from 'react';

export function WatchNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const refusal = useAppSelector(selectRefusal);
  return (
    refusal && (
      <Notice problem testID="watch-refusal" message={watchInboxText[refusal]}>
        <Button
          label={commonText.ok}
          onPress={() => dispatch(refusalsDismissed())}
        />
      </Notice>
    )
  );
}
