import {Chip} from 'components/Chip';
import {Row} from 'components/Row';
import {Text} from 'components/Text';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from 'theme/tokens';

export interface Option<Value> {
  value: Value;
  label: string;
  swatch?: string;
  testID?: string;
}

interface Props<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

/** One of several, as wrapping chips under a label. */
export function Choice<Value>(props: Props<Value>): ReactElement {
  const {label, options, value, onChange} = props;
  return (
    <View style={styles.choice}>
      <Text variant="label" colour="muted">
        {label}
      </Text>
      <Row wrap role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map(({value: own, ...chip}) => (
          <Chip
            key={String(own)}
            {...chip}
            chosen={own === value}
            onPress={() => onChange(own)}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  choice: {gap: space.xs},
  chips: {gap: 6},
});
