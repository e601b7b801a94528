import {Text, type AppTextProps} from 'components/Text';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {font} from 'theme/tokens';

const sized = (fontSize: number, fontFamily: string = font.black) => ({
  fontFamily,
  fontSize,
  lineHeight: Math.round(fontSize * 1.2),
});

const sizes = StyleSheet.create({
  hint: {...sized(10, font.bold), letterSpacing: -0.3},
  small: sized(11, font.extraBold),
  word: sized(13),
  figure: sized(20),
  clock: sized(28),
});
export type LabelSize = keyof typeof sizes;

/** Text in a place of fixed size, which has no room to follow the system's font size. */
export function Label({
  size,
  style,
  ...rest
}: AppTextProps & {size: LabelSize}): ReactElement {
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      {...rest}
      style={[styles.label, sizes[size], style]}
    />
  );
}

const styles = StyleSheet.create({
  label: {textAlign: 'center', includeFontPadding: false},
});
