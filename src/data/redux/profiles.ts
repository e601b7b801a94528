import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {PRESETS} from 'core/rules/presets';
import {profileSchema, type RuleProfile} from 'core/rules/profile';
import * as z from 'zod';
import type {Origin} from './games/slice';

export const profilesSchema = z.object({custom: z.array(profileSchema)});
export type ProfilesState = z.infer<typeof profilesSchema>;

const initialState: ProfilesState = {custom: []};

export const profilesSlice = createSlice({
  name: 'profiles',
  initialState,
  reducers: {
    /** Adds the profile, or replaces the one with its id. A preset stays as it is. */
    profileSaved(
      {custom},
      {
        payload: {profile},
      }: PayloadAction<{profile: RuleProfile; origin: Origin}>,
    ) {
      if (!PRESETS.some(({id}) => id === profile.id)) {
        const at = custom.findIndex(({id}) => id === profile.id);
        custom[at < 0 ? custom.length : at] = {...profile, preset: false};
      }
    },
    profileDeleted(
      state,
      {payload}: PayloadAction<{id: string; origin: Origin}>,
    ) {
      state.custom = state.custom.filter(({id}) => id !== payload.id);
    },
  },
});

export const {profileSaved, profileDeleted} = profilesSlice.actions;

export const selectProfiles = createSelector(
  (state: {profiles: ProfilesState}) => state.profiles.custom,
  (custom): RuleProfile[] => [...PRESETS, ...custom],
);
