import {Dialog} from 'components/Dialog';
import {Field} from 'components/Field';
import type {Command, Refusal} from 'core/game/commands/types';
import {teamName, type Game, type Player, type Team} from 'core/game/model';
import {fitsName, tidyName} from 'core/text/names';
import {EntryDialog} from 'features/gameLog/EntryDialog';
import type {EntrySubject} from 'features/gameLog/useEntryForm';
import {usePlayerForm} from 'features/playerForm';
import {commonText} from 'i18n/en/common';
import {refusalText} from 'i18n/en/refusals';
import {setupText} from 'i18n/en/setup';
import {summaryText} from 'i18n/en/summary';
import {useState, type ReactElement} from 'react';

export type Editing =
  | {kind: 'entry'; subject: EntrySubject}
  | {kind: 'player'; team: Team; player?: Player}
  | {kind: 'teams'};

interface Props {
  game: Game;
  run(command: Command): Refusal | null;
  onDone(): void;
}

const saving = (save: () => void, cancel: () => void) => ({
  confirmLabel: commonText.save,
  onConfirm: save,
  onCancel: cancel,
});

function PlayerEditor(
  props: Props & {team: Team; player?: Player},
): ReactElement {
  const form = usePlayerForm({...props, onSaved: props.onDone});
  return (
    <Dialog
      title={teamName(props.game, props.team)}
      {...saving(form.save, props.onDone)}>
      {form.numberField}
      {form.nameField}
    </Dialog>
  );
}

function TeamsEditor({game, run, onDone}: Props): ReactElement {
  const [homeName, setHomeName] = useState(game.homeName);
  const [awayName, setAwayName] = useState(game.awayName);
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const save = (): void => {
    const refused = run({type: 'renameTeams', homeName, awayName});
    return refused ? setRefusal(refused) : onDone();
  };
  const errorIn = (typed: string): string | null => {
    const name = tidyName(typed);
    const faulty = refusal === 'nameMissing' ? !name : !fitsName(name);
    return refusal && faulty ? refusalText[refusal] : null;
  };
  return (
    <Dialog title={summaryText.rename} {...saving(save, onDone)}>
      <Field
        label={setupText.team.home}
        testID="home-name"
        value={homeName}
        error={errorIn(homeName)}
        onChangeText={setHomeName}
      />
      <Field
        label={setupText.team.away}
        testID="away-name"
        value={awayName}
        error={errorIn(awayName)}
        onChangeText={setAwayName}
      />
    </Dialog>
  );
}

export function Editor({
  editing,
  ...props
}: Props & {editing: Editing}): ReactElement {
  switch (editing.kind) {
    case 'entry':
      return <EntryDialog {...props} subject={editing.subject} />;
    case 'player':
      return (
        <PlayerEditor {...props} team={editing.team} player={editing.player} />
      );
    case 'teams':
      return <TeamsEditor {...props} />;
  }
}
