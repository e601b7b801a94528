import {Button} from 'components/Button';
import {Row} from 'components/Row';
import {Text} from 'components/Text';
import type {RuleProfile} from 'core/rules/profile';
import {profilesText} from 'i18n/en/profiles';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {styles} from './styles';
import type {ProfilesModel} from './viewModel';

interface Props {
  profile: RuleProfile;
  profiles: ProfilesModel;
}

export function ProfileCard({profile, profiles}: Props): ReactElement {
  const {id, name, preset} = profile;
  return (
    <View style={styles.card} testID="profile-row">
      <Row>
        <View style={styles.name}>
          <Text variant="heading">{name}</Text>
          {id === profiles.defaultId && (
            <Text variant="label" colour="gold">
              {profilesText.isDefault}
            </Text>
          )}
        </View>
        {!preset && (
          <>
            <Button
              iconOnly
              icon="trash-can-outline"
              label={profilesText.delete(name)}
              testID={`delete-${id}`}
              onPress={() => profiles.askToDelete(profile)}
            />
            <Button
              iconOnly
              icon="pencil"
              label={profilesText.edit(name)}
              testID={`edit-${id}`}
              onPress={() => profiles.edit(profile)}
            />
          </>
        )}
        <Button
          iconOnly
          icon="content-copy"
          label={profilesText.duplicate(name)}
          testID={`duplicate-${id}`}
          onPress={() => profiles.duplicate(profile)}
        />
      </Row>
      <Text variant="small" colour="muted">
        {profilesText.summary(profile)}
      </Text>
    </View>
  );
}
