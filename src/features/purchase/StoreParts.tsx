import {Button} from 'components/Button';
import {Notice} from 'components/Notice';
import {Text} from 'components/Text';
import {useServices} from 'data/redux/hooks';
import {purchaseText} from 'i18n/en/purchase';
import type {ReactElement} from 'react';
import type {StoreRequests} from './useStoreRequests';

interface Props {
  store: StoreRequests;
  testID: string;
}

export function RestoreButton({store, testID}: Props): ReactElement {
  return (
    <Button
      testID={testID}
      icon="restore"
      label={
        store.waitingFor === 'restore'
          ? purchaseText.waiting
          : purchaseText.restore
      }
      disabled={store.waitingFor !== null}
      onPress={() => store.request('restore')}
    />
  );
}

export function SetbackNotice({store, testID}: Props): ReactElement | null {
  return (
    store.setback && (
      <Notice
        problem
        testID={testID}
        message={purchaseText.setbacks[store.setback]}
      />
    )
  );
}

export function PreviewNote(): ReactElement | false {
  const {billing} = useServices();
  return (
    billing.store === 'local' && (
      <Text variant="small" colour="gold">
        {purchaseText.preview}
      </Text>
    )
  );
}
