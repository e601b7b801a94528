import {palette} from 'configuration/palette';
import {StyleSheet} from 'react-native';
import {space} from 'theme/tokens';

export const styles = StyleSheet.create({
  strip: {justifyContent: 'space-between'},
  urgent: {color: palette.digits},
  overview: {gap: space.md},
  square: {minWidth: 60, gap: 0, paddingHorizontal: space.xs},
});
