import type {RuleProfile} from 'core/rules/profile';
import {watchText} from 'i18n/en/watch';
import type {ReactElement} from 'react';
import {BackKey, Key, MoreKey} from '../../parts/Key';
import {Pad} from '../../parts/Pad';
import {usePages} from '../../parts/usePages';

const LETTERS_IN_A_LINE = 10;

interface Props {
  profiles: RuleProfile[];
  chosen: RuleProfile;
  onPick(profile: RuleProfile): void;
}

export function ProfilePicker({profiles, chosen, onPick}: Props): ReactElement {
  const {shown, turn} = usePages(profiles, 4);
  return (
    <Pad
      title={watchText.start.rules}
      foot={
        <>
          <BackKey onAct={() => onPick(chosen)} />
          {turn && <MoreKey onAct={turn} />}
        </>
      }>
      {shown.map(profile => (
        <Key
          key={profile.id}
          label={profile.name}
          hint={watchText.start.length(profile)}
          size={profile.name.length > LETTERS_IN_A_LINE ? 'small' : 'word'}
          width="half"
          tone={profile === chosen ? 'accent' : 'plain'}
          testID={`profile-${profile.id}`}
          onAct={() => onPick(profile)}
        />
      ))}
    </Pad>
  );
}
