import {palette} from 'configuration/palette';
import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {font} from 'theme/tokens';

interface Props extends TextProps {
  size: number;
}

/** Text on the game screen, where it is sized to its box and can grow only a little. */
export function Figure({size, style, ...rest}: Props): ReactElement {
  return (
    <Text
      numberOfLines={1}
      maxFontSizeMultiplier={size < 16 ? 1.15 : 1}
      {...rest}
      style={[
        styles.figure,
        {fontSize: size, lineHeight: Math.round(size * 1.2)},
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  figure: {color: palette.text, fontFamily: font.black, textAlign: 'center'},
});
