import {Field} from 'components/Field';
import type {Command, Refusal} from 'core/game/commands/types';
import type {Player, Team} from 'core/game/model';
import {playerText} from 'i18n/en/log';
import {refusalText} from 'i18n/en/refusals';
import {useState, type ReactElement} from 'react';

interface Options {
  team: Team;
  /** Left out to add one. */
  player?: Player;
  run(command: Command): Refusal | null;
  onSaved(): void;
}

export interface PlayerForm {
  numberField: ReactElement;
  nameField: ReactElement;
  save(): void;
}

export function usePlayerForm(options: Options): PlayerForm {
  const {team, player, run, onSaved} = options;
  const [number, setNumber] = useState(player?.number ?? '');
  const [name, setName] = useState(player?.name ?? '');
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const message = refusal && refusalText[refusal];

  function save(): void {
    const refused = run(
      player
        ? {type: 'editPlayer', playerId: player.id, number, name}
        : {type: 'addPlayer', team, number, name},
    );
    setRefusal(refused);
    if (!refused) {
      onSaved();
    }
  }

  return {
    save,
    numberField: (
      <Field
        autoFocus={!player}
        label={playerText.number}
        inputMode="numeric"
        testID="player-number"
        value={number}
        error={refusal === 'nameTooLong' ? null : message}
        errorTestID="error-player-number"
        onChangeText={setNumber}
        onSubmitEditing={save}
      />
    ),
    nameField: (
      <Field
        label={playerText.name}
        autoCapitalize="words"
        autoCorrect={false}
        testID="player-name"
        value={name}
        error={refusal === 'nameTooLong' ? message : null}
        onChangeText={setName}
        onSubmitEditing={save}
      />
    ),
  };
}
