import {Text} from 'components/Text';
import {palette} from 'configuration/palette';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, space} from 'theme/tokens';

interface Props {
  message: string;
  /** A problem is announced and edged in red. */
  problem?: boolean;
  testID?: string;
  children?: ReactNode;
}

export function Notice(props: Props): ReactElement {
  const {message, problem, testID, children} = props;
  return (
    <View style={[styles.notice, problem && styles.problem]}>
      <Text
        variant="small"
        colour={problem ? 'error' : 'normal'}
        role={problem ? 'alert' : undefined}
        testID={testID}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: palette.tileEdge,
    backgroundColor: palette.console,
  },
  problem: {borderColor: palette.brightRedEdge},
});
