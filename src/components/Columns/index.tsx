import {Children, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from 'theme/tokens';
import {useWindowFit} from 'theme/useWindowFit';

/** A column for each child, stacked on a narrow screen. A fragment groups several in one. */
export function Columns({children}: {children: ReactNode}): ReactElement {
  const sideBySide = useWindowFit().size !== 'phone';
  return (
    <View style={[styles.stack, sideBySide && styles.row]}>
      {Children.toArray(children).map((child, index) => (
        <View key={index} style={[styles.stack, sideBySide && styles.column]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {gap: space.md},
  row: {flexDirection: 'row', alignItems: 'flex-start'},
  column: {flex: 1},
});
