import {Platform} from 'react-native';

/**
 * In a browser every view is a paint layer of its own, which each hit test and
 * frame must visit. Spread this into views that neither overlap nor anchor others.
 */
export const flat = Platform.select<object>({
  web: {position: 'static', zIndex: 'auto'},
  default: {},
});
