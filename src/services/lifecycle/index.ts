import {AppState} from 'react-native';

export interface Lifecycle {
  /** Returns the function that stops listening. */
  onChange(listener: (inForeground: boolean) => void): () => void;
}

export const lifecycle: Lifecycle = {
  onChange(listener) {
    const subscription = AppState.addEventListener('change', state =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
