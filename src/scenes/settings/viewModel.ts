import type {CueKind} from 'core/game/cues';
import {useAppDispatch, useAppSelector, useServices} from 'data/redux/hooks';
import {settingsChanged, type Settings} from 'data/redux/settings';
import {useAppNavigation} from 'features/navigation/routes';
import {PATTERNS} from 'services/haptics/patterns';

export interface SettingsModel extends Settings {
  change(changes: Partial<Settings>): void;
  chooseProfile(id: string): void;
  playPattern(kind: CueKind): void;
  openProfiles(): void;
}

export function useSettings(): SettingsModel {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {haptics} = useServices();
  const own = useAppSelector(state => state.profiles.custom);
  return {
    ...useAppSelector(state => state.settings),
    change: changes => dispatch(settingsChanged(changes)),
    chooseProfile(defaultProfileId) {
      // As in Setup, a user's own profile brings its edition along.
      const edition = own.find(({id}) => id === defaultProfileId)?.edition;
      dispatch(
        settingsChanged({
          defaultProfileId,
          ...(edition && {defaultEdition: edition}),
        }),
      );
    },
    playPattern: kind => haptics.play(PATTERNS[kind]),
    openProfiles: () => navigation.navigate('Profiles'),
  };
}
