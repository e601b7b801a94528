import {createSelector, createSlice} from '@reduxjs/toolkit';
import {PRESETS} from 'core/rules/presets';
import {profileSchema, type RuleProfile} from 'core/rules/profile';
import * as z from 'zod';

export const profilesSchema = z.object({custom: z.array(profileSchema)});
export type ProfilesState = z.infer<typeof profilesSchema>;

const initialState: ProfilesState = {custom: []};

export const profilesSlice = createSlice({
  name: 'profiles',
  initialState,
  reducers: {},
});

export const selectProfiles = createSelector(
  (state: {profiles: ProfilesState}) => state.profiles.custom,
  (custom): RuleProfile[] => [...PRESETS, ...custom],
);
