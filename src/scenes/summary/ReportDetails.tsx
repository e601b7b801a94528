import {Button} from 'components/Button';
import {Dialog} from 'components/Dialog';
import {Field} from 'components/Field';
import {Panel} from 'components/Panel';
import {Text} from 'components/Text';
import {MAX_DETAIL_LENGTH} from 'core/game/limits';
import type {Game} from 'core/game/model';
import {fitsName, tidyName} from 'core/text/names';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {settingsChanged} from 'data/redux/settings';
import {commonText} from 'i18n/en/common';
import {refusalText} from 'i18n/en/refusals';
import {reportWords} from 'i18n/en/report';
import {summaryText} from 'i18n/en/summary';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import type {SummaryModel} from './viewModel';

const DETAILS = ['competition', 'venue', 'referee'] as const;
const text = summaryText.details;

interface Props {
  game: Game;
  run: SummaryModel['run'];
}

function DetailsEditor(props: Props & {onDone(): void}): ReactElement {
  const {game, run, onDone} = props;
  const dispatch = useAppDispatch();
  const lastReferee = useAppSelector(state => state.settings.lastReferee);
  const [draft, setDraft] = useState({
    competition: game.competition,
    venue: game.venue,
    referee: game.referee || lastReferee,
  });
  const save = (): void => {
    if (run({type: 'describe', ...draft}) === null) {
      dispatch(settingsChanged({lastReferee: tidyName(draft.referee)}));
      onDone();
    }
  };
  return (
    <Dialog
      title={text.title}
      confirmLabel={commonText.save}
      onConfirm={save}
      onCancel={onDone}>
      {DETAILS.map(name => (
        <Field
          key={name}
          label={reportWords[name]}
          autoCapitalize="words"
          testID={`field-${name}`}
          value={draft[name]}
          error={
            fitsName(tidyName(draft[name]), MAX_DETAIL_LENGTH)
              ? null
              : refusalText.detailTooLong
          }
          errorTestID={`error-${name}`}
          onChangeText={typed => setDraft(all => ({...all, [name]: typed}))}
        />
      ))}
    </Dialog>
  );
}

export function ReportDetails({game, run}: Props): ReactElement {
  const [editing, setEditing] = useState(false);
  const given = DETAILS.filter(name => game[name]);
  return (
    <Panel title={text.title}>
      {given.length === 0 && <Text colour="muted">{text.none}</Text>}
      {given.map(name => (
        <View key={name}>
          <Text variant="label" colour="muted">
            {reportWords[name]}
          </Text>
          <Text testID={`detail-${name}`}>{game[name]}</Text>
        </View>
      ))}
      <Button
        icon="pencil"
        label={text.edit}
        testID="edit-details"
        onPress={() => setEditing(true)}
      />
      {editing && (
        <DetailsEditor game={game} run={run} onDone={() => setEditing(false)} />
      )}
    </Panel>
  );
}
