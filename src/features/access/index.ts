import {showToast} from 'components/Toast';
import {decide, type Feature} from 'core/access/gates';
import {useAppStore} from 'data/redux/hooks';
import {useAppNavigation} from 'features/navigation/routes';
import {accessText} from 'i18n/en/access';

/** Runs `proceed` if the user may have the feature, now or after buying it. */
export type Gate = (feature: Feature, proceed: () => void) => void;

export function useGate(): Gate {
  const store = useAppStore();
  const navigation = useAppNavigation();
  return (feature, proceed) => {
    const {access, live} = store.getState();
    const verdict = decide(feature, {...access, gameIsLive: !!live.game});
    if (verdict === 'allow') {
      proceed();
    } else if (verdict === 'paywall') {
      navigation.navigate('Paywall', {reason: feature});
    } else {
      showToast(
        feature === 'newGame'
          ? accessText.finishFirst
          : accessText.paidAfterGame,
      );
    }
  };
}
