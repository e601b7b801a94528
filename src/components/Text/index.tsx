import {palette} from 'configuration/palette';
import type {ReactElement} from 'react';
import {Text as NativeText, StyleSheet, type TextProps} from 'react-native';
import {font, textSize} from 'theme/tokens';

const variants = StyleSheet.create({
  display: {fontFamily: font.black, fontSize: textSize.display},
  title: {fontFamily: font.black, fontSize: textSize.title},
  heading: {fontFamily: font.extraBold, fontSize: textSize.large},
  strong: {fontFamily: font.extraBold, fontSize: textSize.body},
  body: {fontFamily: font.bold, fontSize: textSize.body},
  small: {fontFamily: font.bold, fontSize: textSize.small},
  label: {
    fontFamily: font.extraBold,
    fontSize: textSize.tiny,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
});

const colours = StyleSheet.create({
  normal: {color: palette.text},
  muted: {color: palette.textMuted},
  error: {color: palette.textError},
  good: {color: palette.greenEdge},
  gold: {color: palette.gold},
});

export interface AppTextProps extends TextProps {
  variant?: keyof typeof variants;
  colour?: keyof typeof colours;
}

export function Text({
  variant = 'body',
  colour = 'normal',
  style,
  ...rest
}: AppTextProps): ReactElement {
  return (
    <NativeText {...rest} style={[variants[variant], colours[colour], style]} />
  );
}
