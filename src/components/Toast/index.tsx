import {Text} from 'components/Text';
import type {ReactElement} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import {radius, space, TARGET} from 'theme/tokens';
import {toneFills, toneLabels} from 'theme/tones';

/** Keep it under about 65 characters: a toast gets only the room that no control uses. */
export function showToast(message: string): void {
  Toast.show({type: 'plain', text1: message});
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  Toast.hide();
}

const config: ToastConfig = {
  plain: ({text1, isVisible}) =>
    isVisible && (
      <View style={[styles.toast, toneFills.white]}>
        <Text
          variant="small"
          testID="toast"
          role="status"
          maxFontSizeMultiplier={1.2}
          style={[styles.message, toneLabels.white]}>
          {text1}
        </Text>
      </View>
    ),
};

/** Where toasts appear. The slot mounted last gets them. */
export function ToastSlot({
  style,
}: {
  style: StyleProp<ViewStyle>;
}): ReactElement {
  return (
    <View style={[styles.slot, style]}>
      <Toast config={config} topOffset={0} swipeable={false} />
    </View>
  );
}

const styles = StyleSheet.create({
  slot: {position: 'absolute', overflow: 'hidden', pointerEvents: 'none'},
  toast: {
    width: '100%',
    maxWidth: 520,
    minHeight: TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
  },
  message: {textAlign: 'center', fontSize: 13, lineHeight: 16},
});
