import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

export function keepAwake(on: boolean): void {
  if (on) {
    activateKeepAwake();
  } else {
    deactivateKeepAwake();
  }
}
