import {Screen} from 'components/Screen';
import {studyText} from 'i18n/en/study';
import type {ComponentType, ReactElement} from 'react';
import {bundledBank, type Bank} from './bank';
import {useLazy} from './lazy';
import {Waiting} from './Waiting';

/** Holds a screen back until the bank's index is in. */
export function withBank<Props extends object>(
  Scene: ComponentType<Props & {bank: Bank}>,
): ComponentType<Props> {
  return function WithBank(props: Props): ReactElement {
    const loading = useLazy(bundledBank);
    return loading.value ? (
      <Scene {...props} bank={loading.value} />
    ) : (
      <Screen title={studyText.title}>
        <Waiting {...loading} />
      </Screen>
    );
  };
}
