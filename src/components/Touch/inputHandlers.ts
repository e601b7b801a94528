import {Platform} from 'react-native';
import type {
  GestureResponderEvent,
  NativeSyntheticEvent,
  NativeTouchEvent,
  PointerEvent,
} from 'react-native';

/** A finger that travels further than this has changed its mind. */
const SLIP = 28;

export interface Action {
  /** Gets the input event's own timestamp, where there is one. */
  onAct(eventTimestamp?: number): void;
  /** Acts as the finger lands, not as it lifts. */
  instant?: boolean;
}

type Click = NativeSyntheticEvent<{button?: number; detail?: number}>;

/** A device names the field `timestamp`, and a browser `timeStamp`. */
function timestampOf({nativeEvent}: {nativeEvent: object}): number | undefined {
  const event: {timestamp?: number; timeStamp?: number} = nativeEvent;
  return event.timestamp ?? event.timeStamp;
}

/** The view props that turn fingers, a mouse, a keyboard and screen readers into one action. */
export function inputHandlers(
  action: {current: Action},
  showPress: (pressed: boolean) => void,
): object {
  const android = Platform.OS === 'android';
  const act = (): void => action.current.onAct();
  let landing: NativeTouchEvent | undefined;
  let frame = 0;
  let shown = false;

  function land(event: {nativeEvent: object}): void {
    // A press that ends within its own frame would be drawn for nothing.
    cancelAnimationFrame(frame);
    frame = requestAnimationFrame(() => showPress((shown = true)));
    if (action.current.instant) {
      action.current.onAct(timestampOf(event));
    }
  }

  function letGo(): void {
    landing = undefined;
    cancelAnimationFrame(frame);
    if (shown) {
      showPress((shown = false));
    }
  }

  const touches = {
    onTouchStart(event: GestureResponderEvent): void {
      const {changedTouches, touches: down, target} = event.nativeEvent;
      event.stopPropagation();
      if (!android || down.length === 1) {
        const changed = Array.from(changedTouches);
        landing = changed.find(touch => touch.target === target) ?? changed[0];
        land(event);
      }
    },
    onTouchEnd(event: GestureResponderEvent): void {
      event.stopPropagation();
      // A browser would follow with a click on whatever is under the finger by then.
      event.preventDefault();
      const from = landing;
      const to = Array.from(event.nativeEvent.changedTouches).find(
        touch => touch.identifier === from?.identifier,
      );
      if (from && to) {
        letGo();
        const slip = Math.hypot(to.pageX - from.pageX, to.pageY - from.pageY);
        if (!action.current.instant && slip <= SLIP) {
          act();
        }
      }
    },
    onTouchCancel: letGo,
  };

  const byPlatform = Platform.select<object>({
    android: {
      // Android sends every touch to the first finger's view. Only pointer events reach a second finger's.
      onPointerDown(event: PointerEvent): void {
        if (action.current.instant && !event.nativeEvent.isPrimary) {
          action.current.onAct(timestampOf(event));
        }
      },
      // A keyboard's click. A finger's has a `pointerType`, and was handled as a touch.
      onClick: ({nativeEvent}: Click) => 'pointerType' in nativeEvent || act(),
      accessibilityActions: [{name: 'activate'}],
      onAccessibilityAction: act,
    },
    ios: {onAccessibilityTap: act},
    web: {
      onMouseDown: (event: Click) =>
        event.nativeEvent.button === 0 && land(event),
      onMouseUp: letGo,
      onMouseLeave: letGo,
      // A click with no `detail` comes from a keyboard or a screen reader.
      onClick: ({nativeEvent}: Click) =>
        (action.current.instant && nativeEvent.detail) || act(),
    },
  });

  return {...touches, ...byPlatform};
}
