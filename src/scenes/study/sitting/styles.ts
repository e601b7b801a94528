import {palette} from 'configuration/palette';
import {StyleSheet} from 'react-native';
import {space} from 'theme/tokens';

export const styles = StyleSheet.create({
  strip: {gap: space.xs},
  spread: {justifyContent: 'space-between'},
  right: {borderColor: palette.greenEdge, boxShadow: 'none'},
  wrong: {borderColor: palette.brightRedEdge},
});
