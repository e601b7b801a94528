import {palette} from 'configuration/palette';
import {StyleSheet} from 'react-native';
import {radius, space, TARGET} from 'theme/tokens';

export const styles = StyleSheet.create({
  counts: {alignItems: 'stretch'},
  count: {
    flexGrow: 1,
    minWidth: 72,
    alignItems: 'center',
    padding: space.sm,
    borderRadius: radius.md,
    backgroundColor: palette.console,
  },
  main: {minHeight: TARGET + space.md},
  disclaimer: {paddingHorizontal: space.xs},
});
