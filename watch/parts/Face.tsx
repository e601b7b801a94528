import {palette} from 'configuration/palette';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {DIAMETER} from './geometry';

interface Props {
  maxDiameter?: number;
  children: ReactNode;
}

/** The round screen, as large as the window allows. */
export function Face({maxDiameter = Infinity, children}: Props): ReactElement {
  const {width, height} = useWindowDimensions();
  const scale = Math.min(width, height, maxDiameter) / DIAMETER;
  return (
    <View style={styles.window}>
      <View testID="watch-face" style={[styles.face, {transform: [{scale}]}]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  face: {
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: DIAMETER / 2,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.page,
  },
});
