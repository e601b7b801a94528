import {Panel} from 'components/Panel';
import {Text} from 'components/Text';
import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {space} from 'theme/tokens';
import {Page} from './Page';

interface Props {
  title: string;
  body: string;
  children?: ReactNode;
}

export function FullPageMessage({title, body, children}: Props): ReactElement {
  return (
    <Page>
      <ScrollView contentContainerStyle={styles.centre}>
        <Panel title={title}>
          <Text>{body}</Text>
          {children}
        </Panel>
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  centre: {flexGrow: 1, justifyContent: 'center', padding: space.lg},
});
