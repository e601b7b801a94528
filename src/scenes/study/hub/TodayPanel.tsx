import {Button} from 'components/Button';
import {Panel} from 'components/Panel';
import {Row} from 'components/Row';
import {Text} from 'components/Text';
import {useAppNavigation} from 'features/navigation/routes';
import {hubText} from 'i18n/en/study';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {styles} from './styles';
import type {HubModel} from './viewModel';

export function TodayPanel({hub}: {hub: HubModel}): ReactElement {
  const {edition, agenda, restDays} = hub;
  const navigation = useAppNavigation();
  const sit = (by: 'practice' | 'review') => (): void =>
    navigation.navigate('StudySitting', {edition, source: {by}});
  const counts = [
    ['due-count', hubText.due, agenda.due.length],
    ['new-count', hubText.fresh, agenda.newLeft],
    ['review-count', hubText.toReview, agenda.review.length],
  ] as const;
  return (
    <Panel title={hubText.today}>
      <Row wrap style={styles.counts}>
        {counts.map(([id, label, count]) => (
          <View key={id} accessible style={styles.count}>
            <Text variant="label" colour="muted">
              {label}
            </Text>
            <Text variant="display" testID={id}>
              {count}
            </Text>
          </View>
        ))}
      </Row>
      {restDays !== null && (
        <Text variant="small" colour="good">
          {hubText.doneForToday(restDays)}
        </Text>
      )}
      <Button
        tone="accent"
        icon="play"
        label={restDays === null ? hubText.practice : hubText.practiceAhead}
        testID="practice"
        style={styles.main}
        onPress={sit('practice')}
      />
      <Button
        icon="history"
        label={hubText.review}
        testID="review"
        onPress={sit('review')}
      />
    </Panel>
  );
}
