import {showToast} from 'components/Toast';
import type {Feature} from 'core/access/gates';
import {selectVerdict} from 'data/redux/access';
import {useAppStore} from 'data/redux/hooks';
import {useAppNavigation} from 'features/navigation/routes';
import {accessText} from 'i18n/en/access';

/** Runs `proceed` if the user may have the feature, now or after buying it. */
export type Gate = (feature: Feature, proceed: () => void) => void;

// Kept out of the route's parameters, which have to be plain data.
let interrupted: (() => void) | undefined;

/** Carries on with whatever led to the paywall. */
export function resumeInterrupted(): void {
  const proceed = interrupted;
  interrupted = undefined;
  proceed?.();
}

export function useGate(): Gate {
  const store = useAppStore();
  const navigation = useAppNavigation();
  return (feature, proceed) => {
    const verdict = selectVerdict(store.getState(), feature);
    if (verdict === 'allow') {
      proceed();
    } else if (verdict === 'paywall') {
      interrupted = proceed;
      navigation.navigate('Paywall', {reason: feature});
    } else {
      showToast(
        feature === 'newGame' || feature === 'upgrade'
          ? accessText.finishFirst
          : accessText.paidAfterGame,
      );
    }
  };
}
