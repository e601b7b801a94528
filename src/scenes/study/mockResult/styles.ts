import {StyleSheet} from 'react-native';
import {space} from 'theme/tokens';

export const styles = StyleSheet.create({
  topic: {gap: space.xs},
  spread: {justifyContent: 'space-between'},
  name: {flex: 1},
});
