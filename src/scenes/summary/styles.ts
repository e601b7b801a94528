import {palette} from 'configuration/palette';
import {StyleSheet} from 'react-native';
import {opacity, space, TARGET} from 'theme/tokens';

export const styles = StyleSheet.create({
  fill: {flex: 1},
  tableRow: {borderTopWidth: 1, borderTopColor: palette.tileEdge},
  playerRow: {minHeight: TARGET},
  periodRow: {paddingVertical: space.xs},
  periods: {flexGrow: 1},
  cell: {flexGrow: 1, flexBasis: 0, textAlign: 'center'},
  number: {minWidth: 28},
  points: {minWidth: 36, textAlign: 'right'},
  fouls: {width: '30%', textAlign: 'right'},
  exportBar: {flex: 1, gap: space.sm},
  pressed: {opacity: opacity.pressed},
});
