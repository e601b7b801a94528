import {Text} from 'components/Text';
import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {space} from 'theme/tokens';
import {GAP, RIM} from './geometry';
import {KeyRow} from './Pad';

interface Props {
  title: string;
  body: string;
  testID?: string;
  /** One or two keys. */
  children?: ReactNode;
}

/** Sentences, which follow the system's font size and scroll inside the circle. */
export function Message({title, body, testID, children}: Props): ReactElement {
  return (
    <View style={styles.message} testID={testID}>
      <ScrollView
        tabIndex={0}
        style={styles.scroller}
        contentContainerStyle={styles.words}>
        <Text variant="strong" role="heading" style={styles.title}>
          {title}
        </Text>
        <Text style={styles.body}>{body}</Text>
      </ScrollView>
      {children ? <KeyRow>{children}</KeyRow> : <View style={styles.rest} />}
    </View>
  );
}

const styles = StyleSheet.create({
  message: {flex: 1, gap: GAP, paddingTop: 29, paddingBottom: RIM},
  scroller: {width: 136},
  words: {flexGrow: 1, justifyContent: 'center', gap: space.xs},
  title: {textAlign: 'center', lineHeight: 19},
  body: {textAlign: 'center', fontSize: 12, lineHeight: 15},
  rest: {height: 15},
});
