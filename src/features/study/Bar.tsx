import {palette} from 'configuration/palette';
import type {Strength} from 'core/study/strength';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius} from 'theme/tokens';

/** Right in green, wrong in red, the rest unlit. The text beside it gives the same figures. */
export function Bar({right, wrong, total}: Strength): ReactElement {
  return (
    <View style={styles.track} aria-hidden>
      <View style={[styles.right, {flex: right}]} />
      <View style={[styles.wrong, {flex: wrong}]} />
      <View style={{flex: total - right - wrong}} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 8,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: palette.unlit,
  },
  right: {backgroundColor: palette.green},
  wrong: {backgroundColor: palette.barUrgent},
});
