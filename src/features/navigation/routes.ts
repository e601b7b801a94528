import {useNavigation} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {Feature} from 'core/access/gates';

export type Routes = {
  Home: undefined;
  Setup: undefined;
  Game: undefined;
  Summary: {gameId: string};
  Log: undefined;
  Paywall: {reason: Feature};

  Statistics: undefined;
  Settings: undefined;
  Profiles: undefined;
  /** Edits the profile with that id, or a copy of it. */
  ProfileEditor: {profileId: string; copy: boolean};

  Study: undefined;
};

export type SceneProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

export function useAppNavigation(): NativeStackNavigationProp<Routes> {
  return useNavigation();
}
