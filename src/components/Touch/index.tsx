import {useRef, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {
  GestureResponderEvent,
  NativeTouchEvent,
  PointerEvent,
  ViewProps,
} from 'react-native';
import {opacity} from 'theme/tokens';

/** A finger that travels further than this has changed its mind. */
const SLIP = 28;
const ACTIVATE = [{name: 'activate'}];

export interface TouchProps extends ViewProps {
  'aria-label': string;
  /** Gets the input event's own timestamp, where there is one. */
  onAct(eventTimestamp?: number): void;
  /** Acts as the finger lands, not as it lifts. */
  instant?: boolean;
}

/** A device names the field `timestamp`, and a browser `timeStamp`. */
function timestampOf({nativeEvent}: {nativeEvent: object}): number | undefined {
  const event: {timestamp?: number; timeStamp?: number} = nativeEvent;
  return event.timestamp ?? event.timeStamp;
}

/**
 * A control for screens that do not scroll. It takes raw touches where
 * Pressable takes the single responder, so two fingers can work two controls.
 */
export function Touch({
  onAct,
  instant,
  style,
  ...rest
}: TouchProps): ReactElement {
  const [pressed, setPressed] = useState(false);
  const landing = useRef<NativeTouchEvent | null>(null);

  const land = (event: GestureResponderEvent | PointerEvent): void => {
    setPressed(true);
    if (instant) {
      onAct(timestampOf(event));
    }
  };
  const letGo = (): void => {
    landing.current = null;
    setPressed(false);
  };
  const lift = (event: GestureResponderEvent): void => {
    // A browser would follow with a click on whatever is under the finger by then.
    event.preventDefault();
    const from = landing.current;
    const [to] = event.nativeEvent.changedTouches;
    letGo();
    if (!instant && from && to) {
      if (Math.hypot(to.pageX - from.pageX, to.pageY - from.pageY) <= SLIP) {
        onAct();
      }
    }
  };
  const withMouse = (event: PointerEvent): boolean =>
    event.nativeEvent.pointerType !== 'touch';
  // Clicks come from a mouse, and with no `detail` from a keyboard or screen reader.
  const clicks = {
    onClick({nativeEvent}: PointerEvent): void {
      if (!instant || !nativeEvent.detail) {
        onAct();
      }
    },
  };

  return (
    <View
      accessible
      focusable
      role="button"
      accessibilityActions={ACTIVATE}
      onAccessibilityAction={() => onAct()}
      onTouchStart={event => {
        landing.current = event.nativeEvent.changedTouches[0] ?? null;
        land(event);
      }}
      onTouchEnd={lift}
      onTouchCancel={letGo}
      onPointerDown={event =>
        withMouse(event) && event.nativeEvent.button === 0 && land(event)
      }
      onPointerUp={event => withMouse(event) && letGo()}
      onPointerLeave={event => withMouse(event) && letGo()}
      {...clicks}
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
