import {Button} from 'components/Button';
import {Row} from 'components/Row';
import {Text} from 'components/Text';
import {UNANSWERED, type MockItem} from 'core/study/mock';
import {mockText} from 'i18n/en/study';
import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';
import {styles} from './styles';

interface Props {
  items: MockItem[];
  onGo(position: number): void;
}

export function Overview({items, onGo}: Props): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.overview}>
      <Text variant="small" colour="muted">
        {mockText.legend}
      </Text>
      <Row wrap>
        {items.map(({questionId, answer, flagged}, at) => (
          <Button
            key={questionId}
            tone={answer === UNANSWERED ? 'plain' : 'white'}
            icon={flagged ? 'flag' : undefined}
            label={String(at + 1)}
            spokenLabel={mockText.square(
              at + 1,
              answer !== UNANSWERED,
              flagged,
            )}
            testID={`go-to-${at + 1}`}
            style={styles.square}
            onPress={() => onGo(at)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}
