import type {RuleProfile} from 'core/rules/profile';
import {watchText} from 'i18n/en/watch';
import type {ReactElement} from 'react';
import {BackKey, Key} from '../../parts/Key';
import {Pad} from '../../parts/Pad';
import {usePages} from '../../parts/usePages';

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
          {turn && (
            <Key
              label={watchText.more}
              width="narrow"
              testID="more"
              onAct={turn}
            />
          )}
        </>
      }>
      {shown.map(profile => (
        <Key
          key={profile.id}
          label={profile.name}
          hint={watchText.start.length(profile)}
          width="half"
          tone={profile === chosen ? 'accent' : 'plain'}
          testID={`profile-${profile.id}`}
          onAct={() => onPick(profile)}
        />
      ))}
    </Pad>
  );
}
