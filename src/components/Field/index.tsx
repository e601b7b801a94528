import {Text, TextGrowth} from 'components/Text';
import {palette} from 'configuration/palette';
import {useContext, type ReactElement, type Ref} from 'react';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';
import {font, radius, space, TARGET, textSize} from 'theme/tokens';
import {toneFills} from 'theme/tones';

interface Props extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  hint?: string;
  error?: string | null;
  errorTestID?: string;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
}

export function Field(props: Props): ReactElement {
  const {label, hint, error, errorTestID, grow, style, ...input} = props;
  const growth = useContext(TextGrowth);
  return (
    <View style={[styles.field, grow && styles.grow]}>
      <Text variant="label" colour="muted">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.textMuted}
        keyboardAppearance="dark"
        disableFullscreenUI
        maxFontSizeMultiplier={growth}
        {...input}
        style={[
          styles.input,
          toneFills.plain,
          input.multiline && styles.multiline,
          Boolean(error) && styles.invalid,
          style,
        ]}
      />
      {error ? (
        <Text variant="small" colour="error" role="alert" testID={errorTestID}>
          {error}
        </Text>
      ) : (
        Boolean(hint) && (
          <Text variant="small" colour="muted">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: space.xs},
  grow: {flex: 1, alignSelf: 'flex-start'},
  input: {
    minHeight: TARGET,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    color: palette.text,
    fontFamily: font.bold,
    fontSize: textSize.body,
  },
  multiline: {minHeight: 2 * TARGET, textAlignVertical: 'top'},
  invalid: {borderColor: palette.brightRedEdge},
});
