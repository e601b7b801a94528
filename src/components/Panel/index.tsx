import {Text} from 'components/Text';
import {palette} from 'configuration/palette';
import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {radius, space} from 'theme/tokens';

interface Props extends ViewProps {
  title?: string;
}

export function Panel({title, children, style, ...rest}: Props): ReactElement {
  return (
    <View {...rest} style={[styles.panel, style]}>
      {title !== undefined && (
        <Text variant="heading" role="heading" style={styles.title}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: palette.redEdge,
    backgroundColor: palette.panel,
    boxShadow: `0 0 12px ${palette.glow}`,
  },
  title: {
    paddingBottom: space.sm,
    borderBottomWidth: 2,
    borderBottomColor: palette.accent,
  },
});
