import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {space} from 'theme/tokens';

interface Props extends ViewProps {
  wrap?: boolean;
}

export function Row({wrap, style, ...rest}: Props): ReactElement {
  return <View {...rest} style={[styles.row, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  wrap: {flexWrap: 'wrap'},
});
