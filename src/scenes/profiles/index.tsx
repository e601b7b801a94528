import {Columns} from 'components/Columns';
import {Dialog} from 'components/Dialog';
import {Panel} from 'components/Panel';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import {PRESETS} from 'core/rules/presets';
import type {RuleProfile} from 'core/rules/profile';
import {StorageNotices} from 'features/storageNotices';
import {commonText} from 'i18n/en/common';
import {profilesText} from 'i18n/en/profiles';
import type {ReactElement} from 'react';
import {ProfileCard} from './ProfileCard';
import {useProfiles} from './viewModel';

export function ProfilesScene(): ReactElement {
  const profiles = useProfiles();
  const {own, deleting, defaultId} = profiles;
  const card = (profile: RuleProfile): ReactElement => (
    <ProfileCard key={profile.id} profile={profile} profiles={profiles} />
  );
  return (
    <Screen title={profilesText.title}>
      <StorageNotices />
      <Columns>
        <Panel title={profilesText.own}>
          {own.length === 0 && (
            <Text variant="small" colour="muted">
              {profilesText.noneOwn}
            </Text>
          )}
          {own.map(card)}
        </Panel>
        <Panel title={profilesText.presets}>
          <Text variant="small" colour="muted">
            {profilesText.presetsHint}
          </Text>
          {PRESETS.map(card)}
        </Panel>
      </Columns>
      {deleting && (
        <Dialog
          title={profilesText.deleteTitle}
          message={profilesText.deleteBody(
            deleting.name,
            deleting.id === defaultId,
          )}
          confirmLabel={commonText.delete}
          onConfirm={() => profiles.remove(deleting)}
          onCancel={() => profiles.askToDelete(null)}
        />
      )}
    </Screen>
  );
}
