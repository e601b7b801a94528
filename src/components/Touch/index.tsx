import {useRef, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {
  GestureResponderEvent,
  NativeSyntheticEvent,
  NativeTouchEvent,
  ViewProps,
} from 'react-native';
import {opacity} from 'theme/tokens';

/** A finger that travels further than this has changed its mind. */
const SLIP = 28;
const ACTIVATE = [{name: 'activate'}];

export interface TouchProps extends ViewProps {
  /** Gets the input event's own timestamp, where there is one. */
  onAct(eventTimestamp?: number): void;
  /** Acts as the finger lands, not as it lifts. */
  instant?: boolean;
}

type Latest = Pick<TouchProps, 'onAct' | 'instant'>;
type Click = NativeSyntheticEvent<{button?: number; detail?: number}>;

/** A device names the field `timestamp`, and a browser `timeStamp`. */
function timestampOf({nativeEvent}: {nativeEvent: object}): number | undefined {
  const event: {timestamp?: number; timeStamp?: number} = nativeEvent;
  return event.timestamp ?? event.timeStamp;
}

function inputHandlers(
  latest: {current: Latest},
  showPress: (pressed: boolean) => void,
): object {
  let landing: NativeTouchEvent | undefined;
  let frame = 0;
  let shown = false;

  function land(event: {nativeEvent: object}): void {
    // A press that ends within its own frame would be drawn for nothing.
    cancelAnimationFrame(frame);
    frame = requestAnimationFrame(() => showPress((shown = true)));
    if (latest.current.instant) {
      latest.current.onAct(timestampOf(event));
    }
  }

  function letGo(): void {
    landing = undefined;
    cancelAnimationFrame(frame);
    if (shown) {
      showPress((shown = false));
    }
  }

  return {
    onTouchStart(event: GestureResponderEvent): void {
      event.stopPropagation();
      [landing] = event.nativeEvent.changedTouches;
      land(event);
    },
    onTouchEnd(event: GestureResponderEvent): void {
      event.stopPropagation();
      // A browser would follow with a click on whatever is under the finger by then.
      event.preventDefault();
      const from = landing;
      const [to] = event.nativeEvent.changedTouches;
      letGo();
      const slip =
        from && to && Math.hypot(to.pageX - from.pageX, to.pageY - from.pageY);
      if (!latest.current.instant && slip !== undefined && slip <= SLIP) {
        latest.current.onAct();
      }
    },
    onTouchCancel: letGo,
    onMouseDown: (event: Click) =>
      event.nativeEvent.button === 0 && land(event),
    onMouseUp: letGo,
    onMouseLeave: letGo,
    // Clicks come from a mouse, and with no `detail` from a keyboard or screen reader.
    onClick({nativeEvent}: Click): void {
      if (!latest.current.instant || !nativeEvent.detail) {
        latest.current.onAct();
      }
    },
    onAccessibilityAction: () => latest.current.onAct(),
  };
}

/**
 * A control for screens that do not scroll. It takes raw touches where
 * Pressable takes the single responder, so two fingers can work two controls.
 */
export function Touch(props: TouchProps): ReactElement {
  const {onAct, instant, style, ...rest} = props;
  const latest = useRef<Latest>({onAct, instant});
  latest.current = {onAct, instant};
  const [pressed, setPressed] = useState(false);
  const [handlers] = useState(() => inputHandlers(latest, setPressed));
  return (
    <View
      accessible
      focusable
      role="button"
      accessibilityActions={ACTIVATE}
      {...handlers}
      {...rest}
      style={[styles.control, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  // Touches go to the control itself: one that began on a label would be lost if the label went away.
  control: {pointerEvents: 'box-only', cursor: 'pointer'},
  pressed: {opacity: opacity.pressed},
});
