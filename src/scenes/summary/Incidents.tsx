import {Button} from 'components/Button';
import {Panel} from 'components/Panel';
import {Text} from 'components/Text';
import type {Game} from 'core/game/model';
import {boxScoreOf} from 'core/report/boxScore';
import {EntryRow} from 'features/gameLog/EntryList';
import type {EntrySubject} from 'features/gameLog/useEntryForm';
import {entryText} from 'i18n/en/entries';
import {summaryText} from 'i18n/en/summary';
import type {ReactElement} from 'react';

interface Props {
  game: Game;
  onEdit(subject: EntrySubject): void;
}

export function Incidents({game, onEdit}: Props): ReactElement {
  const {incidents} = boxScoreOf(game);
  return (
    <Panel title={summaryText.incidents}>
      {incidents.length === 0 && (
        <Text colour="muted">{summaryText.noIncidents}</Text>
      )}
      {incidents.map(event => (
        <EntryRow
          key={event.id}
          event={event}
          stamp={entryText.stamp(game, event)}
          text={event.note ?? ''}
          testID="incident-row"
          onChoose={onEdit}
        />
      ))}
      <Button
        icon="plus"
        label={summaryText.addIncident}
        testID="add-incident"
        onPress={() => onEdit('incident')}
      />
    </Panel>
  );
}
